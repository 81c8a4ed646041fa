exam: TOEIC
part: '4'
templates:
  - id: p4-gate-delay
    variantCount: 20
    intro: announcement
    parameters:
      cause:
        columns: [said, option]
        rows:
          - thick fog has settled over our destination | Poor visibility
          - engineers are replacing a part in one of the engines | A mechanical problem
          - our pilots are still on their way from another city | A late crew
          - the system that prints boarding passes has crashed | A computer failure
          - there are too many planes waiting to use the runway | Heavy air traffic
      gift:
        columns: [said, option]
        rows:
          - a coupon good for lunch at any restaurant in the terminal | A meal voucher
          - a pass to relax in our private business club | Lounge access
          - two thousand extra miles on your frequent flyer account | Loyalty points
          - a code to get online for free during the flight | Internet service
          - a set of headphones that's yours to keep | An audio accessory
      group:
        columns: [said, option]
        rows:
          - anyone who has another plane to catch in Seattle | Those with connecting flights
          - anyone flying with a baby or a toddler | Those with young children
          - anyone whose bag is too big for the overhead bins | Those with oversized luggage
          - anyone who would be happy to fly tomorrow instead | Those willing to travel later
          - anyone who hasn't yet been told where they're sitting | Those without seat assignments
    script: |
      W: Attention, passengers on Altavia Pacific Flight sixty-two to Seattle. We regret to inform you that our departure has been pushed back by about ninety minutes because {{cause.said}}. We know that this is frustrating, and we're doing everything we can to get you on your way. By way of apology, each of you will receive {{gift.said}}. Our agents will be coming around with the details shortly. In the meantime, {{group.said}} should come to the desk right away. Everyone else, please keep an eye on the screens for further updates.
    questions:
      - stem: What is the cause of the delay?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: Le vol est retardé (« pushed back ») car **« {{cause.said}} »**, soit « {{cause.option}} ». Rien n’évoque « {{distractors[0]}} ».
      - stem: What will passengers be given?
        correct: '{{gift.option}}'
        distractorsFrom: gift.option
        explanation: La compensation, **« {{gift.said}} »**, correspond à « {{gift.option}} », pas à « {{distractors[0]}} ».
      - stem: Which passengers should go to the desk?
        correct: '{{group.option}}'
        distractorsFrom: group.option
        explanation: Elle appelle **« {{group.said}} »**, c’est-à-dire « {{group.option}} », et non « {{distractors[0]}} ».
  - id: p4-store-closing-special
    variantCount: 20
    intro: announcement and store directory
    parameters:
      sale:
        columns: [said, option]
        rows:
          - lipsticks and perfumes | Floor 1
          - jackets, shirts and dresses | Floor 2
          - pots, pans and knives | Floor 3
          - televisions and cameras | Floor 4
          - sofas, beds and tables | Floor 5
      service:
        columns: [said, option]
        rows:
          - have your presents done up in paper and ribbon | Gift wrapping
          - have your purchases brought to your front door | Home delivery
          - leave your little ones with our trained staff while you browse | Child care
          - have an attendant park your car for you | Valet parking
          - have an expert walk around with you and help you choose | Personal shopping
      reminder:
        columns: [said, option]
        rows:
          - we'll be locking our doors at six tonight instead of nine | The store will close early.
          - the elevators aren't running, so you'll need the escalators | Some equipment is out of order.
          - our registers can't take cards at the moment | Only cash is accepted.
          - we're looking for extra sales staff for the holidays | Jobs are available.
          - items on special offer can't be brought back | Some sales are final.
    passage: |
      | Location | Department |
      | --- | --- |
      | Floor 1 | Beauty |
      | Floor 2 | Clothing |
      | Floor 3 | Kitchenware |
      | Floor 4 | Electronics |
      | Floor 5 | Furniture |
    script: |
      M: Good afternoon, shoppers, and welcome to Pemberton's Department Store. Our autumn savings event is now under way, with a different bargain every day. For today only, all {{sale.said}} are forty percent off the marked price. Quantities are limited, so head over there before they're gone. We're also pleased to announce that, starting this week, you can {{service.said}}, completely free of charge. Just ask any of our associates for more information. Finally, please be aware that {{reminder.said}}. Thank you for choosing Pemberton's, the city's favorite place to shop for over fifty years.
    questions:
      - stem: Look at the graphic. Where can listeners find today's discount?
        correct: '{{sale.option}}'
        distractorsFrom: sale.option
        explanation: Rattache **« {{sale.said}} »** à leur rayon, situé à {{sale.option}}. {{distractors[0]}} abrite un autre rayon.
      - stem: What new service is being offered?
        correct: '{{service.option}}'
        distractorsFrom: service.option
        explanation: Pouvoir **« {{service.said}} »**, c’est le service « {{service.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker point out at the end of the announcement?
        correct: '{{reminder.option}}'
        distractorsFrom: reminder.option
        explanation: Après « please be aware », **« {{reminder.said}} »** signifie « {{reminder.option}} » Il ne dit pas « {{distractors[0]}} »
  - id: p4-train-onboard
    variantCount: 20
    intro: announcement
    parameters:
      apology:
        columns: [said, option]
        rows:
          - the air conditioning isn't working, so it's rather warm | An uncomfortable temperature
          - we're two cars short, so some of you are having to stand | Crowded conditions
          - the snack bar has no one to run it today | A lack of food service
          - we have to go very slowly while the tracks are repaired | A reduced speed
          - the wireless network is down throughout the train | A loss of Internet access
      stop:
        columns: [said, option]
        rows:
          - catch the shuttle bus to the airport | Transfer to a bus
          - board the boat to the islands | Take a ferry
          - watch this afternoon's football final | Attend a sporting event
          - look around the famous medieval castle | Visit a historic site
          - browse the open-air craft stalls | Shop at a market
      request:
        columns: [said, option]
        rows:
          - have your proof of payment out for me to check | Show their tickets
          - put any suitcases up on the racks, out of the aisle | Store their luggage
          - keep your voices down, as some people are resting | Speak quietly
          - answer the five questions on the card at your seat | Complete a survey
          - hand me any empty cups or wrappers | Dispose of their trash
    script: |
      M2: Good morning, ladies and gentlemen. This is your conductor speaking. Welcome aboard the nine fifteen Coastal Line service to Port Ellery. First of all, as you may have noticed, {{apology.said}}. On behalf of the company, I'm very sorry about that. Our next stop will be Danbridge, in approximately twenty minutes. That's where you should get off if you want to {{stop.said}}. Take care when stepping down, as the platform there is quite low. I'll be walking through the train in a moment, so please {{request.said}}. Thank you for traveling with us.
    questions:
      - stem: What does the speaker apologize for?
        correct: '{{apology.option}}'
        distractorsFrom: apology.option
        explanation: Ses excuses portent sur **« {{apology.said}} »**, soit « {{apology.option}} », et non sur « {{distractors[0]}} ».
      - stem: According to the speaker, what can passengers do in Danbridge?
        correct: '{{stop.option}}'
        distractorsFrom: stop.option
        explanation: On y descend pour **« {{stop.said}} »**, donc « {{stop.option}} ». Il ne cite pas « {{distractors[0]}} ».
      - stem: What are the listeners asked to do?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: La consigne **« {{request.said}} »** revient à « {{request.option}} », pas à « {{distractors[0]}} ».
  - id: p4-theater-before-show
    variantCount: 20
    intro: announcement
    parameters:
      show:
        columns: [said, option]
        rows:
          - hear our orchestra play two great symphonies | A classical concert
          - watch twenty ballet artists from around the world | A dance performance
          - laugh along with three of the country's funniest people | A comedy show
          - see a new documentary on our big screen | A film screening
          - be amazed by card tricks and disappearing acts | A magic show
      cause:
        columns: [said, option]
        rows:
          - fixing this building's hundred-year-old roof | Restoring a theater
          - paying university fees for talented young people | Funding scholarships
          - planting trees along the city's avenues | Making streets greener
          - finding homes for abandoned cats and dogs | Helping animals
          - helping scientists find a cure for heart disease | Supporting medical research
      after:
        columns: [said, option]
        rows:
          - drinks and light snacks will be waiting for you | Refreshments will be served.
          - we'll draw the name of one lucky ticket holder | A winner will be chosen.
          - you can purchase T-shirts and posters | Merchandise will be sold.
          - our director will respond to anything you'd like to ask | Questions will be answered.
          - a guide will meet those who'd like to see backstage | A tour will be given.
    script: |
      W: Good evening, everyone, and welcome to the Halcyon Theater. It's wonderful to see every seat filled. In just a few minutes, you'll {{show.said}}. Before the lights go down, I'd like to thank you for being here, because every dollar from tonight's ticket sales will go toward {{cause.said}}. Please take a moment now to silence your phones, and remember that photography is not allowed. There will be one fifteen-minute intermission. And don't rush off at the end! Make your way to the lobby, where {{after.said}}. Now, sit back and enjoy the evening.
    questions:
      - stem: What event are the listeners attending?
        correct: '{{show.option}}'
        distractorsFrom: show.option
        explanation: Le public va **« {{show.said}} »**. Il assiste à « {{show.option}} », pas à « {{distractors[0]}} ».
      - stem: What will the money from ticket sales be used for?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: La recette ira à (« go toward ») **« {{cause.said}} »**, soit « {{cause.option}} », et non « {{distractors[0]}} ».
      - stem: What will happen after the event?
        correct: '{{after.option}}'
        distractorsFrom: after.option
        explanation: Dans le hall, **« {{after.said}} »**, ce que reformule « {{after.option}} » Elle n’annonce pas « {{distractors[0]}} »
  - id: p4-gym-area-closure
    variantCount: 20
    intro: announcement
    parameters:
      work:
        columns: [said, option]
        rows:
          - give the walls a fresh coat of color | Some painting will be done.
          - swap our old treadmills for the latest models | Machines will be replaced.
          - knock down a wall to make the space twice as big | A room will be enlarged.
          - put in a system that keeps the air cool | Air conditioning will be installed.
          - shoot our new television commercial there | An advertisement will be filmed.
      alternative:
        columns: [said, option]
        rows:
          - work out at our Westside club instead | Use another location
          - join our trainers for sessions in the park | Exercise outdoors
          - follow our workout videos from your living room | Take online classes
          - put your monthly payments on hold | Suspend a membership
          - do laps in our pool at no extra cost | Swim for free
      referral:
        columns: [said, option]
        rows:
          - get a friend to sign up with us | By referring someone
          - tell us what you think in our questionnaire | By giving feedback
          - pay for the whole of next year in advance | By renewing early
          - share a picture of your workout on social media | By posting a photograph
          - put your name down for our charity run | By entering a race
    script: |
      M: Attention, Summit Fitness members. May I interrupt your workout for just a moment? Our main exercise hall will be closed for all of next week so that we can {{work.said}}. We realize that this will disrupt your routine, and we appreciate your patience. While the hall is unavailable, you're welcome to {{alternative.said}}. The staff at the front desk can explain how that works. And while I have your attention, we still have some of our popular sports bags to give away. To get one, all you have to do is {{referral.said}}. Enjoy the rest of your session.
    questions:
      - stem: Why will an area be closed?
        correct: '{{work.option}}'
        distractorsFrom: work.option
        explanation: La salle ferme pour **« {{work.said}} »**, donc « {{work.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What can listeners do next week?
        correct: '{{alternative.option}}'
        distractorsFrom: alternative.option
        explanation: La solution proposée, **« {{alternative.said}} »**, revient à « {{alternative.option}} », pas à « {{distractors[0]}} ».
      - stem: How can listeners receive a free bag?
        correct: '{{referral.option}}'
        distractorsFrom: referral.option
        explanation: Il suffit de **« {{referral.said}} »**, soit « {{referral.option}} ». Il ne parle pas de « {{distractors[0]}} ».
  - id: p4-expo-program-change
    variantCount: 20
    intro: announcement
    parameters:
      industry:
        columns: [said, option]
        rows:
          - dolls, puzzles and board games | Toys
          - electric cars and trucks | Automobiles
          - fabrics, yarns and dyes | Textiles
          - sailing yachts and motor cruisers | Boats
          - face creams, shampoos and makeup | Cosmetics
      change:
        columns: [said, option]
        rows:
          - will be in the Grand Ballroom rather than Hall B | It has a new location.
          - will begin at four instead of two | It will start later.
          - will be given by Ana Reyes, as Mr. Cole is unwell | It has a different speaker.
          - has been called off and won't be rescheduled | It has been canceled.
          - has no seats left, so please don't join the line | It is fully booked.
      desk:
        columns: [said, option]
        rows:
          - a plan showing where every booth is | A map
          - a cable to power up your phone | A charger
          - a new name tag if you've lost yours | A replacement badge
          - a list of the times when our buses leave | A shuttle schedule
          - a headset to hear the talks in your own language | A translation device
    script: |
      W: May I have your attention, please? Welcome to the second day of the Meridian International Expo, where more than three hundred exhibitors are showing the very latest in {{industry.said}}. I have one update to your printed program. This afternoon's keynote address on reaching younger customers {{change.said}}. All other sessions will go ahead as planned. I'd also like to remind you that our volunteers are here to help. Stop by the information desk near the south entrance to pick up {{desk.said}}. The exhibition floor will remain open until seven this evening. We hope you have a productive day.
    questions:
      - stem: What products are featured at the event?
        correct: '{{industry.option}}'
        distractorsFrom: industry.option
        explanation: Les exposants montrent **« {{industry.said}} »**, de la catégorie « {{industry.option}} », pas « {{distractors[0]}} ».
        difficulty: 1
      - stem: What does the speaker say about the keynote address?
        correct: '{{change.option}}'
        distractorsFrom: change.option
        explanation: La conférence **« {{change.said}} »**, donc « {{change.option}} » Elle ne dit pas « {{distractors[0]}} »
      - stem: What is available at the information desk?
        correct: '{{desk.option}}'
        distractorsFrom: desk.option
        explanation: On y retire **« {{desk.said}} »**, c’est-à-dire « {{desk.option}} », et non « {{distractors[0]}} ».
  - id: p4-factory-shift-notice
    variantCount: 20
    intro: announcement
    parameters:
      product:
        columns: [said, option]
        rows:
          - refrigerators and dishwashers | Home appliances
          - bottles of juice and lemonade | Beverages
          - brake pads and steering wheels | Car parts
          - desks and filing cabinets | Office furniture
          - sneakers and work boots | Footwear
      halt:
        columns: [said, option]
        rows:
          - a government official has to check that it meets the rules | For an inspection
          - it needs to be washed down from end to end | For a thorough cleaning
          - the conveyor belt has torn and must be mended | For an urgent repair
          - we're practicing how to leave the building in a fire | For an emergency drill
          - we're loading a newer program into its computers | For a software update
      praise:
        columns: [said, option]
        rows:
          - nobody has been hurt on the job for a full year | Their safety record
          - you turned out more units last month than ever before | Their high output
          - you've cut the amount we throw away by half | Their waste reduction
          - not one of you has clocked in late since March | Their punctuality
          - you've made our new trainees feel so welcome | Their help with newcomers
    script: |
      M2: Attention, all second-shift employees. This is your floor supervisor. As you know, we have a large order of {{product.said}} to get out by Friday. However, line three will be stopped for an hour starting at four o'clock, because {{halt.said}}. If you normally work on that line, please see your team leader, who will tell you where to go during that time. On a happier note, the plant manager has asked me to pass on her congratulations, since {{praise.said}}. That's something to be proud of, so keep up the good work.
    questions:
      - stem: What does the factory produce?
        correct: '{{product.option}}'
        distractorsFrom: product.option
        explanation: La commande porte sur **« {{product.said}} »**, donc « {{product.option}} » et non « {{distractors[0]}} ».
        difficulty: 1
      - stem: Why will a production line be stopped?
        correct: '{{halt.option}}'
        distractorsFrom: halt.option
        explanation: Le motif, **« {{halt.said}} »**, se résume par « {{halt.option}} », pas par « {{distractors[0]}} ».
      - stem: What are the listeners congratulated on?
        correct: '{{praise.option}}'
        distractorsFrom: praise.option
        explanation: On les félicite car **« {{praise.said}} »**, soit « {{praise.option}} ». Il n’évoque pas « {{distractors[0]}} ».
  - id: p4-ferry-departure-board
    variantCount: 20
    intro: announcement and schedule
    parameters:
      ferry:
        columns: [said, option]
        rows:
          - Gull Island | 9:10 A.M.
          - Port Sable | 9:40 A.M.
          - Heron Bay | 10:15 A.M.
          - Cape Linden | 10:50 A.M.
          - Stone Harbor | 11:30 A.M.
      cause:
        columns: [said, option]
        rows:
          - the waves on that route are dangerously high | The sea is rough.
          - the boat's engine has developed a fault | A vessel needs repairs.
          - the captain has been taken ill | A crew member is sick.
          - only two people have booked the crossing | Demand is too low.
          - a sailing competition is blocking that route | A race is taking place.
      novelty:
        columns: [said, option]
        rows:
          - a counter serving espresso and pastries | A coffee shop
          - a room with slides and toys for children | A play area
          - a gallery of paintings by local residents | An art exhibit
          - a row of lockers where you can leave your bags | A storage facility
          - a rooftop platform with telescopes | An observation deck
    passage: |
      | Destination | Departure |
      | --- | --- |
      | Gull Island | 9:10 A.M. |
      | Port Sable | 9:40 A.M. |
      | Heron Bay | 10:15 A.M. |
      | Cape Linden | 10:50 A.M. |
      | Stone Harbor | 11:30 A.M. |
    script: |
      W: Good morning, and welcome to the Bayside Ferry Terminal. Please listen carefully to the following service announcement. This morning's sailing to {{ferry.said}} has been canceled because {{cause.said}}. If you hold a ticket for that crossing, you may use it on another day or take it to window two for a full refund. All of our other ferries are expected to leave on time, and boarding will begin fifteen minutes before departure. While you wait, why not visit the latest addition to our terminal? We've just opened {{novelty.said}}. Simply follow the green signs. Thank you for your attention.
    questions:
      - stem: Look at the graphic. Which departure has been canceled?
        correct: '{{ferry.option}}'
        distractorsFrom: ferry.option
        explanation: Elle annule **« sailing to {{ferry.said}} »**, prévu à {{ferry.option}} dans le tableau. Le départ de {{distractors[0]}} est maintenu.
      - stem: What is the reason for the cancellation?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: Tu entends **« {{cause.said}} »**, que reformule « {{cause.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What has recently been added to the terminal?
        correct: '{{novelty.option}}'
        distractorsFrom: novelty.option
        explanation: La nouveauté, **« {{novelty.said}} »**, est « {{novelty.option}} », pas « {{distractors[0]}} ».
  - id: p4-office-building-notice
    variantCount: 20
    intro: announcement
    parameters:
      work:
        columns: [said, option]
        rows:
          - washing all the glass on the outside of the tower | Window cleaning
          - checking that every smoke detector sounds properly | Alarm testing
          - tearing out the old carpets and laying new ones | Floor replacement
          - spraying the building to get rid of ants | Pest control
          - changing the pipes in all the restrooms | Plumbing work
      request:
        columns: [said, option]
        rows:
          - put any sensitive papers in a locked drawer | Secure confidential files
          - disconnect your computers from the wall sockets | Unplug their equipment
          - take all your food out of the shared kitchens | Empty the refrigerators
          - make sure you haven't left a car in the garage | Remove their vehicles
          - push your desks and chairs to the middle of the room | Move some furniture
      details:
        columns: [said, option]
        rows:
          - read the sheet pinned up beside the elevators | By checking a notice
          - dial extension five hundred and ask for me | By making a phone call
          - come to the tenants' gathering at noon tomorrow | By attending a meeting
          - log on to the building's home page | By visiting a website
          - speak to the guard on duty in the lobby | By asking a security officer
    script: |
      M: Good afternoon. This is a message from the management office for everyone who works in Calloway Tower. This coming weekend, an outside contractor will be {{work.said}}. The job will begin early on Saturday morning and should be finished by Sunday night. During that time, the building will be closed, and your access cards will not work. To help things go smoothly, before you go home on Friday, please {{request.said}}. We expect everything to be back to normal on Monday. If you'd like to know more, you can {{details.said}}. Thank you for your cooperation.
    questions:
      - stem: What will take place over the weekend?
        correct: '{{work.option}}'
        distractorsFrom: work.option
        explanation: Les travaux, **« {{work.said}} »**, relèvent de « {{work.option}} », pas de « {{distractors[0]}} ».
      - stem: What should the listeners do on Friday?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: Avant de partir, il faut **« {{request.said}} »**, soit « {{request.option}} », et non « {{distractors[0]}} ».
      - stem: How can the listeners get more information?
        correct: '{{details.option}}'
        distractorsFrom: details.option
        explanation: Pour en savoir plus, **« {{details.said}} »**, donc « {{details.option}} ». Il ne propose pas « {{distractors[0]}} ».
  - id: p4-festival-contest
    variantCount: 20
    intro: announcement
    parameters:
      contest:
        columns: [said, option]
        rows:
          - tasting thirty homemade pies and cakes | A baking contest
          - listening to twelve amateur vocalists | A singing contest
          - studying the pictures you took with your cameras | A photography contest
          - measuring the vegetables you've grown at home | A gardening contest
          - reading the short stories you sent in | A writing contest
      prize:
        columns: [said, option]
        rows:
          - two nights in a suite at the Lakeview Inn | A hotel stay
          - a check for five hundred dollars | A cash award
          - a brand-new twelve-speed mountain bike | A bicycle
          - dinner for two at Chez Odile | A restaurant meal
          - front-row seats for the basketball final | Tickets to a game
      caution:
        columns: [said, option]
        rows:
          - the paths are slippery after last night's rain | Wet walkways
          - any car left on the grass will be towed | Parking restrictions
          - the sun is very strong, so stay in the shade | Hot weather
          - the wait for the shuttle is now over forty minutes | Long lines
          - some people outside are selling passes that aren't genuine | Fake tickets
    script: |
      W: Hello, everybody, and welcome to the twentieth annual Fernhill Town Fair! I hope you're all having a great time. Our judges have spent the whole morning {{contest.said}}, and they tell me that it's been very hard to choose a winner. The results will be announced here on the main stage at three o'clock. Thanks to our generous sponsors, this year's champion will receive {{prize.said}}. You must be present to win, so don't go too far. Before I hand the microphone back, a quick word of caution: {{caution.said}}. See you at three!
    questions:
      - stem: What kind of competition is being held?
        correct: '{{contest.option}}'
        distractorsFrom: contest.option
        explanation: Le jury a passé la matinée à **« {{contest.said}} »**. C’est « {{contest.option}} », pas « {{distractors[0]}} ».
      - stem: What will the winner receive?
        correct: '{{prize.option}}'
        distractorsFrom: prize.option
        explanation: Le prix, **« {{prize.said}} »**, correspond à « {{prize.option}} », et non à « {{distractors[0]}} ».
        difficulty: 1
      - stem: What does the speaker warn the listeners about?
        correct: '{{caution.option}}'
        distractorsFrom: caution.option
        explanation: Après « a word of caution », **« {{caution.said}} »** renvoie à « {{caution.option}} ». Elle n’évoque pas « {{distractors[0]}} ».
