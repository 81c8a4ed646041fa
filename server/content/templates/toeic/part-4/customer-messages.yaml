exam: TOEIC
part: '4'
templates:
  - id: p4-repair-estimate
    variantCount: 20
    intro: telephone message
    parameters:
      item:
        columns: [said, option]
        rows:
          - the sedan you left here after it broke down on the highway | At an auto repair shop
          - the laptop you brought in with the cracked screen | At a computer service center
          - the gold necklace you brought in with the broken clasp | At a jewelry store
          - the violin you left with us before your concert | At a musical instrument shop
          - the antique armchair you asked us to restore | At a furniture workshop
      problem:
        columns: [said, option]
        rows:
          - the job will come to eighty dollars more than we quoted | An estimate was too low.
          - the piece we need is sold out at our supplier's | A part is unavailable.
          - the only person who does this work is home with the flu | An employee is ill.
          - your guarantee ran out at the end of last month | A warranty has expired.
          - last night's storm left us without any electricity | The power has gone out.
      offer:
        columns: [said, option]
        rows:
          - we'll bring it to your house ourselves at no charge | Free delivery
          - we can lend you a similar one in the meantime | A temporary replacement
          - you can spread the bill over three months | A payment plan
          - we'll take a quarter off the price of your next visit | A future discount
          - we'll remove every trace of dust and dirt for nothing | A complimentary cleaning
    script: |
      M: Hello, Ms. Okafor. This is Dennis from Harlow's, calling about {{item.said}}. We had a careful look at it yesterday afternoon, and the good news is that it can definitely be fixed. Unfortunately, {{problem.said}}. I know that isn't what you were hoping to hear, and I'm sorry. Since you've been a customer for so long, {{offer.said}}. We won't start anything until we have your approval, so please call me back when you get this message. I'll be at the front desk until six this evening. Thanks.
    questions:
      - stem: Where does the speaker most likely work?
        correct: '{{item.option}}'
        distractorsFrom: item.option
        explanation: L’objet à réparer, **« {{item.said}} »**, révèle le lieu (« {{item.option}} »). On ne le confierait pas à l’atelier de « {{distractors[0]}} ».
      - stem: What problem does the speaker mention?
        correct: '{{problem.option}}'
        distractorsFrom: problem.option
        explanation: Après « Unfortunately », **« {{problem.said}} »** se résume par « {{problem.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the speaker offer the listener?
        correct: '{{offer.option}}'
        distractorsFrom: offer.option
        explanation: Le geste commercial, **« {{offer.said}} »**, correspond à « {{offer.option}} ». Il ne propose pas « {{distractors[0]}} ».
  - id: p4-clinic-reschedule
    variantCount: 20
    intro: telephone message
    parameters:
      office:
        columns: [said, option]
        rows:
          - to have your teeth cleaned and checked | A dental clinic
          - to have your vision tested for new glasses | An eye care center
          - to have your cat examined and vaccinated | An animal hospital
          - to go over this year's tax return | An accounting firm
          - to sign your will and discuss your court case | A law office
      reason:
        columns: [said, option]
        rows:
          - we're having new floors put in that morning | An office is being renovated.
          - we accidentally gave your time slot to two people | A booking error was made.
          - our whole team will be away at a convention | The staff will attend an event.
          - a heavy snowstorm is expected that day | Bad weather is predicted.
          - your file still hasn't arrived from your previous provider | Some records are missing.
      request:
        columns: [said, option]
        rows:
          - please fill in the questionnaire on our website | Complete an online form
          - please remember to pack your passport or driver's license | Bring identification
          - please take care of the amount still owing from June | Pay an overdue bill
          - please plan to get here twenty minutes ahead of time | Arrive early
          - please note that you'll need to come in through the back door | Use a different entrance
    script: |
      W: Good morning, Mr. Lindqvist. This is Paula at Birchwood Associates. You're scheduled to come in on Tuesday at ten {{office.said}}. I'm afraid we have to move that appointment, because {{reason.said}}. I do apologize for the short notice. We have an opening the following Monday at the same time, and I've put your name down for it. If that suits you, there's no need to call back. Oh, and one more thing about your visit: {{request.said}}. Thanks for your understanding, and we look forward to seeing you soon.
    questions:
      - stem: What type of business is the speaker calling from?
        correct: '{{office.option}}'
        distractorsFrom: office.option
        explanation: Le motif du rendez-vous, **« {{office.said}} »**, désigne « {{office.option}} », et non « {{distractors[0]}} ».
      - stem: Why must an appointment be changed?
        correct: '{{reason.option}}'
        distractorsFrom: reason.option
        explanation: La cause suit « because ». **« {{reason.said}} »** devient « {{reason.option}} » Rien n’appuie « {{distractors[0]}} »
      - stem: What is the listener asked to do?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: La consigne finale, **« {{request.said}} »**, revient à « {{request.option}} ». Elle ne demande pas « {{distractors[0]}} ».
  - id: p4-apartment-lead
    variantCount: 20
    intro: telephone message
    parameters:
      feature:
        columns: [said, option]
        rows:
          - the subway station is just across the street | It is near public transportation.
          - it comes with beds, a sofa and a dining table | It is fully furnished.
          - it has its own little garden at the back | It has outdoor space.
          - you can see the whole harbor from the living room | It has an attractive view.
          - heat, water and electricity are covered by the rent | Its utilities are included.
      drawback:
        columns: [said, option]
        rows:
          - the owner won't accept cats or dogs | Pets are not permitted.
          - you'd have nowhere to leave your car | There is no parking.
          - the current tenant isn't leaving until October | It is not vacant yet.
          - you'd have to commit to staying three years | The lease is long.
          - you can hear the music from the club next door | The area is noisy.
      next:
        columns: [said, option]
        rows:
          - e-mail you the pictures I took of each room | Send some photographs
          - phone the landlord and try to get the price down | Negotiate with an owner
          - go and have a spare key cut for our visit | Get a key copied
          - start drawing up the rental agreement, just in case | Prepare a contract
          - call the two former landlords you listed | Check some references
    script: |
      M2: Hi, Ms. Varga. It's Owen from Keystone Realty. A two-bedroom apartment has just been listed on Alder Street, and I thought of you right away. What I like most is that {{feature.said}}. I remember that was at the top of your list. There's one thing you should know, though: {{drawback.said}}. Still, places in that neighborhood tend to go very quickly, so I don't think we should wait. As soon as I hang up, I'll {{next.said}}. Let me know whether you're free to see it tomorrow after work.
    questions:
      - stem: What does the speaker like about an apartment?
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: L’atout cité, **« {{feature.said}} »**, se reformule en « {{feature.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: What disadvantage does the speaker point out?
        correct: '{{drawback.option}}'
        distractorsFrom: drawback.option
        explanation: Le mot « though » annonce la réserve, **« {{drawback.said}} »**, soit « {{drawback.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will the speaker do next?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Dès qu’il raccroche, il va **« {{next.said}} »**, donc « {{next.option}} », et non « {{distractors[0]}} ».
  - id: p4-catering-menu-choice
    variantCount: 20
    intro: telephone message and price list
    parameters:
      event:
        columns: [said, option]
        rows:
          - our director is ending her career after thirty years | A retirement party
          - we're unveiling our new line of headphones | A product launch
          - we're giving prizes to our best salespeople | An awards ceremony
          - we're collecting money for the children's hospital | A charity fundraiser
          - our firm was founded exactly ten years ago | A company anniversary
      menu:
        columns: [said, option]
        rows:
          - the one with the vegetable lasagna | $14
          - the one with the roast chicken | $17
          - the one with the lamb curry | $20
          - the one with the grilled salmon | $23
          - the one with the sirloin steak | $26
      query:
        columns: [said, option]
        rows:
          - whether your people could stay and wait on the tables | Serving staff
          - whether you could put some flowers and candles around the room | Decorations
          - whether you take credit cards or only checks | Payment methods
          - whether we'd get our money back if we called it off | A cancellation policy
          - whether we could come and try the food beforehand | A tasting session
    passage: |
      | Menu | Main dish | Per person |
      | --- | --- | --- |
      | Garden | Vegetable lasagna | $14 |
      | Classic | Roast chicken | $17 |
      | Spice | Lamb curry | $20 |
      | Coastal | Grilled salmon | $23 |
      | Premium | Sirloin steak | $26 |
    script: |
      W: Hello, this is Irene Castell from Norvane Limited. We spoke last week about having you cater a dinner at our headquarters on the nineteenth. As I mentioned, {{event.said}}, so we want the evening to be special. Thank you for sending over your price list. I showed it to the planning committee this morning, and although all of the menus looked delicious, we've settled on {{menu.said}}. We're expecting about sixty guests. Before I sign anything, I'd like to know {{query.said}}. You can reach me at my office all afternoon. Thanks very much.
    questions:
      - stem: What type of event is the speaker planning?
        correct: '{{event.option}}'
        distractorsFrom: event.option
        explanation: L’occasion se déduit de **« {{event.said}} »**. C’est « {{event.option}} », pas « {{distractors[0]}} ».
      - stem: Look at the graphic. How much will the speaker pay per person?
        correct: '{{menu.option}}'
        distractorsFrom: menu.option
        explanation: Elle choisit **« {{menu.said}} »**, à {{menu.option}} dans le tableau. {{distractors[0]}} est le prix d’un autre plat.
      - stem: What does the speaker ask about?
        correct: '{{query.option}}'
        distractorsFrom: query.option
        explanation: Elle veut savoir **« {{query.said}} »**, ce qui relève de « {{query.option}} » et non de « {{distractors[0]}} ».
  - id: p4-order-complaint
    variantCount: 20
    intro: telephone message
    parameters:
      goods:
        columns: [said, option]
        rows:
          - shirts and aprons for our employees | Staff uniforms
          - plates and soup bowls for our dining room | Tableware
          - brochures and posters advertising our business | Promotional materials
          - lamps to hang above our counter | Light fixtures
          - stools and benches for our terrace | Outdoor seating
      fault:
        columns: [said, option]
        rows:
          - we received only half as many as we asked for | The shipment is incomplete.
          - they're all green, although we chose blue | The color is incorrect.
          - several of them were ruined in transit | Some items are damaged.
          - you've taken the money from my account twice | A charge was duplicated.
          - they're much smaller than the ones we selected | The size is wrong.
      deadline:
        columns: [said, option]
        rows:
          - a food critic is coming to write about us | A reviewer will visit.
          - our second location welcomes its first customers | A branch will open.
          - I'm flying to Portugal for a three-week break | A vacation will begin.
          - a television crew is shooting a program here | A show will be filmed.
          - a couple is holding their marriage reception here | A wedding will be celebrated.
    script: |
      M: Hello, this is Marco Bellini from the Olive Branch Café. I'm calling about the {{goods.said}} that I ordered from you two weeks ago. The boxes came this morning, and when I checked everything, I found that {{fault.said}}. I've been buying from your company for years, and this is the first time I've had any trouble. I really need to have this sorted out by Thursday, because on Friday {{deadline.said}}. My order number is four seven two nine. Could someone from customer service please get back to me today? Thank you.
    questions:
      - stem: What did the speaker order?
        correct: '{{goods.option}}'
        distractorsFrom: goods.option
        explanation: La réponse donne la catégorie. **« {{goods.said}} »** correspond à « {{goods.option}} », pas à « {{distractors[0]}} ».
      - stem: What is the problem with the order?
        correct: '{{fault.option}}'
        distractorsFrom: fault.option
        explanation: Il constate **« {{fault.said}} »**, autrement dit « {{fault.option}} » Il ne signale pas « {{distractors[0]}} »
      - stem: According to the speaker, what will happen on Friday?
        correct: '{{deadline.option}}'
        distractorsFrom: deadline.option
        explanation: Après « on Friday », tu entends **« {{deadline.said}} »**, soit « {{deadline.option}} » Rien n’annonce « {{distractors[0]}} »
  - id: p4-hotel-lost-item
    variantCount: 20
    intro: telephone message
    parameters:
      item:
        columns: [said, option]
        rows:
          - a gray wool coat | An article of clothing
          - a tablet computer | An electronic device
          - a silver bracelet | A piece of jewelry
          - a folder of signed contracts | Some business documents
          - a pair of tennis rackets | Some sports equipment
      location:
        columns: [said, option]
        rows:
          - next to the table where you had breakfast | In a dining area
          - on the back seat of our airport shuttle | In a vehicle
          - beside one of the exercise bikes | In a fitness center
          - on the counter where you checked out | At a reception desk
          - in the hall where you gave your presentation | In a conference room
      request:
        columns: [said, option]
        rows:
          - tell us which street and city to ship to | Provide a mailing address
          - give us a few details about color and brand | Describe a belonging
          - send us fifteen dollars to cover postage | Pay a shipping fee
          - scan your passport and send us the image | Submit proof of identity
          - put your name at the bottom of the release I've e-mailed | Sign a form
    script: |
      W: Good afternoon. This is a message for Alex Moreau from guest services at the Larkspur Hotel. I hope you had a pleasant trip home. Shortly after you left yesterday, a member of our staff came across {{item.said}} {{location.said}}, and we have good reason to believe that you're the owner. Don't worry, everything is locked safely in the manager's office, where we keep lost property for up to thirty days. Before we can return anything, however, we need you to {{request.said}}. If you have any questions, just ask for Helen. Thank you again for staying with us.
    questions:
      - stem: What has been found?
        correct: '{{item.option}}'
        distractorsFrom: item.option
        explanation: L’objet trouvé est **« {{item.said}} »**, donc « {{item.option}} » et non « {{distractors[0]}} ».
        difficulty: 1
      - stem: Where was the discovery made?
        correct: '{{location.option}}'
        distractorsFrom: location.option
        explanation: Le lieu se déduit de **« {{location.said}} »**, soit « {{location.option}} ». Aucun indice ne mène à « {{distractors[0]}} ».
      - stem: What must the listener do?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: La condition est **« {{request.said}} »**, c’est-à-dire « {{request.option}} ». L’hôtel n’exige pas « {{distractors[0]}} ».
  - id: p4-bank-loan-update
    variantCount: 20
    intro: telephone message
    parameters:
      purpose:
        columns: [said, option]
        rows:
          - buy two more vans for your deliveries | To purchase vehicles
          - take on three extra bakers | To hire employees
          - set up a second shop across town | To open another location
          - run commercials on local radio | To pay for advertising
          - replace your old ovens and mixers | To upgrade equipment
      missing:
        columns: [said, option]
        rows:
          - a statement of what you earned and spent last year | A financial report
          - a copy of your rental contract with your landlord | A lease agreement
          - the city's authorization for you to sell food | A business permit
          - a certificate showing you're covered against fire and theft | Proof of insurance
          - a note from a supplier saying that you're reliable | A reference letter
      warning:
        columns: [said, option]
        rows:
          - borrowing will become more expensive | Interest rates will rise.
          - I'm transferring to our Denver office | The speaker will relocate.
          - our online banking will be switched off | A website will be unavailable.
          - this branch will start closing at three instead of five | Business hours will change.
          - we're joining with Corvell Savings to form one company | Two banks will merge.
    script: |
      M2: Hello, Ms. Duarte. This is Simon Reeve at Fairhaven Bank. I've been going over your application for a small business loan to {{purpose.said}}. Overall, it looks very strong, and I don't expect any difficulty getting it approved. However, I can't pass it on to our lending committee until I have {{missing.said}}. You can either drop that off or send it to me electronically. I'd encourage you to do so in the next few days, because next month {{warning.said}}. Feel free to call my direct line if anything is unclear.
    questions:
      - stem: Why has the listener applied for a loan?
        correct: '{{purpose.option}}'
        distractorsFrom: purpose.option
        explanation: Le prêt doit servir à **« {{purpose.said}} »**, soit « {{purpose.option}} », et non « {{distractors[0]}} ».
      - stem: What does the speaker need from the listener?
        correct: '{{missing.option}}'
        distractorsFrom: missing.option
        explanation: La pièce manquante, **« {{missing.said}} »**, s’appelle « {{missing.option}} ». Il ne réclame pas « {{distractors[0]}} ».
      - stem: What will happen next month?
        correct: '{{warning.option}}'
        distractorsFrom: warning.option
        explanation: Il prévient que **« {{warning.said}} »**, autrement dit « {{warning.option}} » Rien n’annonce « {{distractors[0]}} »
  - id: p4-library-closed-recording
    variantCount: 20
    intro: recorded message
    parameters:
      reason:
        columns: [said, option]
        rows:
          - the whole country has the day off for Founders' Day | For a national holiday
          - workers are fixing a leak in our roof | For building repairs
          - our librarians are learning to use a new catalog | For staff training
          - we're counting every item on our shelves | For an inventory check
          - residents are using our building to vote for mayor | For a local election
      online:
        columns: [said, option]
        rows:
          - extend the due date on anything you've borrowed | Renew a loan
          - book a quiet space for your study group | Reserve a room
          - settle any charges for late returns | Pay a fine
          - give money to support our collections | Make a donation
          - sign up to get your first library card | Become a member
      event:
        columns: [said, option]
        rows:
          - novelist Greta Holm will discuss her latest mystery | A talk by an author
          - we'll be showing a classic movie from the fifties | A film screening
          - you can buy used paperbacks for a dollar each | A book sale
          - a string quartet will play in the main hall | A musical performance
          - a recruiter will teach you how to prepare for interviews | A career workshop
    script: |
      W: You have reached the Millbrook Public Library. We're sorry that no one can take your call. The library is closed today because {{reason.said}}. We will reopen tomorrow at nine in the morning. In the meantime, books may be left in the return box beside the main entrance. And remember, you don't need to wait for us to open to {{online.said}}. You can now do that on our website. Finally, be sure to join us this Saturday afternoon, when {{event.said}}. To leave a message, please stay on the line.
    questions:
      - stem: Why is the library closed?
        correct: '{{reason.option}}'
        distractorsFrom: reason.option
        explanation: Le motif, **« {{reason.said}} »**, se résume par « {{reason.option}} », pas par « {{distractors[0]}} ».
      - stem: According to the speaker, what can listeners do online?
        correct: '{{online.option}}'
        distractorsFrom: online.option
        explanation: Dans « do that on our website », « that » reprend **« {{online.said}} »**, soit « {{online.option}} ». Le message ne cite pas « {{distractors[0]}} ».
        difficulty: 3
      - stem: What will take place on Saturday?
        correct: '{{event.option}}'
        distractorsFrom: event.option
        explanation: Samedi, **« {{event.said}} »**. C’est donc « {{event.option}} », et non « {{distractors[0]}} ».
  - id: p4-travel-agent-change
    variantCount: 20
    intro: telephone message
    parameters:
      trip:
        columns: [said, option]
        rows:
          - spend some time with your sister and her children | To visit relatives
          - give your speech at the engineering congress | To present at a conference
          - run in the city marathon | To compete in a race
          - look over your company's new assembly plant | To inspect a factory
          - meet the firm that's thinking of hiring you | To attend a job interview
      change:
        columns: [said, option]
        rows:
          - you'll now have to change planes in Chicago | A stopover has been added.
          - takeoff has been moved from noon to seven in the morning | It will depart earlier.
          - you've been moved up to business class for free | A seat has been upgraded.
          - another carrier has taken over the route | It is with a different airline.
          - the ticket now costs ninety dollars less | The fare has been reduced.
      advice:
        columns: [said, option]
        rows:
          - take a heavy coat, as it's freezing there | Packing warm clothing
          - get some Canadian dollars before you leave | Exchanging money
          - hire a car, since taxis there are expensive | Renting a vehicle
          - take out a policy in case you need a doctor | Buying insurance
          - put the city's transit guide on your phone | Downloading an application
    script: |
      M: Hi, Mr. Tanaka. This is Rob at Bluewing Travel, with an update on your trip to Toronto next month. I know you're going there to {{trip.said}}, so I've been keeping a close eye on your reservation. I was notified this morning of a change to your outbound flight: {{change.said}}. Your return flight and your hotel are exactly as we discussed. I've just sent you the revised itinerary, so please look it over when you have a moment. Also, I'd strongly suggest that you {{advice.said}}. Have a good day.
    questions:
      - stem: Why is the listener traveling to Toronto?
        correct: '{{trip.option}}'
        distractorsFrom: trip.option
        explanation: Le but du voyage est **« {{trip.said}} »**, soit « {{trip.option}} », et non « {{distractors[0]}} ».
      - stem: What does the speaker say about a flight?
        correct: '{{change.option}}'
        distractorsFrom: change.option
        explanation: Le seul changement est **« {{change.said}} »**, donc « {{change.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: What does the speaker recommend?
        correct: '{{advice.option}}'
        distractorsFrom: advice.option
        explanation: Après « I’d strongly suggest », **« {{advice.said}} »** équivaut à « {{advice.option}} ». Il ne conseille pas « {{distractors[0]}} ».
  - id: p4-contractor-running-late
    variantCount: 20
    intro: telephone message
    parameters:
      trade:
        columns: [said, option]
        rows:
          - unblock the drain under your kitchen sink | A plumber
          - replace the wiring in your living room | An electrician
          - trim your hedges and plant the rose bushes | A gardener
          - build the wooden shelves for your study | A carpenter
          - load your furniture and take it to your new home | A mover
      delay:
        columns: [said, option]
        rows:
          - the cars on the bridge have barely moved for half an hour | He is stuck in traffic.
          - my van's engine refuses to start this morning | He has vehicle trouble.
          - the work at my first customer's is more complicated than I thought | Another job is taking longer.
          - I left my equipment at the shop and have to go back | He forgot some tools.
          - I drove to Maple Road instead of Maple Avenue | He went to the wrong address.
      favor:
        columns: [said, option]
        rows:
          - leave your key with the people next door | Give a key to a neighbor
          - move your car so that I can use the driveway | Free up a parking space
          - make sure your dog is shut in the garage | Keep a pet out of the way
          - text me the numbers that open your gate | Send an access code
          - put my payment in an envelope by the door | Leave some money
    script: |
      M2: Good morning, Ms. Whitfield. It's Carl Jensen. I'm supposed to be at your house at ten to {{trade.said}}, but I'm not going to make it on time. The thing is, {{delay.said}}. It looks as though I'll be there closer to eleven thirty. I realize you have to leave for work before then, and that's not a problem, since I can manage on my own. But before you go, could you {{favor.said}}? I should still be able to finish everything today. Sorry again for the inconvenience.
    questions:
      - stem: Who most likely is the speaker?
        correct: '{{trade.option}}'
        distractorsFrom: trade.option
        explanation: Il vient pour **« {{trade.said}} »**, le travail de « {{trade.option}} » et non de « {{distractors[0]}} ».
        difficulty: 1
      - stem: Why will the speaker be late?
        correct: '{{delay.option}}'
        distractorsFrom: delay.option
        explanation: Son excuse, **« {{delay.said}} »**, signifie « {{delay.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the speaker ask the listener to do?
        correct: '{{favor.option}}'
        distractorsFrom: favor.option
        explanation: Après « could you », **« {{favor.said}} »** revient à « {{favor.option}} », pas à « {{distractors[0]}} ».
