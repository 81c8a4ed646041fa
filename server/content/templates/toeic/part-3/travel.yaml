exam: TOEIC
part: '3'
templates:
- id: p3-travel-canceled-flight
  variantCount: 20
  parameters:
    cause:
      columns: [said, option]
      rows:
      - there's thick fog at the other end | Poor weather
      - one of the engines needs attention | A mechanical problem
      - we don't have enough crew members today | A staff shortage
      - our flight planning software has gone down | A computer failure
      - they're resurfacing part of the runway | Construction work
    plan:
      columns: [said, option]
      rows:
      - my brother is getting married | Attend a wedding
      - I'm giving the opening talk at a conference | Make a speech
      - I'm playing the violin in a concert | Perform some music
      - I have my first day at a new company | Start a job
      - I'm checking safety at one of our plants | Inspect a factory
    offer:
      columns: [said, option]
      rows:
      - a coupon for dinner at any airport restaurant | A meal voucher
      - a place in business class | A better seat
      - a pass to our private waiting area | Lounge access
      - half of your money back | A partial refund
      - two thousand extra miles on your account | Loyalty points
  script: |
    M: Excuse me, the screen says my flight to Toronto has been canceled. What happened?
    W: I'm sorry, sir. Unfortunately, {{cause.said}}. We're moving passengers to later flights.
    M: But I absolutely have to be there by tomorrow morning, because {{plan.said}}.
    W: Let me see. There's still room on the one leaving at nine tonight. And to make up for the trouble, I can give you {{offer.said}}.
    M: Well, that's better than nothing. As long as I arrive tonight, I'll manage. Please put me on that one, and make sure my suitcase is transferred too.
  questions:
  - stem: What caused the cancellation?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: L’agente explique **« {{cause.said}} »**, soit « {{cause.option}} ». Elle n’évoque pas « {{distractors[0]}} ».
  - stem: What will the man do in Toronto?
    correct: '{{plan.option}}'
    distractorsFrom: plan.option
    explanation: Il doit arriver à temps parce que **« {{plan.said}} »**. Il va donc « {{plan.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman offer the man?
    correct: '{{offer.option}}'
    distractorsFrom: offer.option
    explanation: En compensation, elle propose **« {{offer.said}} »**, soit « {{offer.option}} », pas « {{distractors[0]}} ».
- id: p3-travel-hotel-checkout
  variantCount: 20
  parameters:
    liked:
      columns: [said, option]
      rows:
      - I could see the whole bay from my window | The view
      - everyone who works here was so kind | The service
      - I could walk to all of my meetings | The location
      - I used the treadmills and weights every day | The fitness center
      - I've never slept on such a good mattress | The bed
    charge:
      columns: [said, option]
      rows:
      - the garage, and I came by train | A parking fee
      - washing three shirts, and I never sent any | A laundry charge
      - a dinner in my room that I never ordered | A meal charge
      - a call to Brazil, and I know nobody there | A telephone charge
      - bringing a dog, and I don't even own one | A pet fee
    request:
      columns: [said, option]
      rows:
      - keep my suitcases here until five | Store her luggage
      - get me a cab to the station | Arrange transportation
      - show me how to get to the art museum | Give her directions
      - put these postcards in the mail | Send some correspondence
      - book me in again for the first of June | Make a reservation
  script: |
    M: Good morning. Checking out of room four-twelve? I hope you enjoyed your stay with us.
    W: Very much, thanks. Best of all, {{liked.said}}.
    M: I'm delighted to hear it. Here's your bill, if you'd like to look it over.
    W: Hmm, this line can't be right. You've billed me for {{charge.said}}.
    M: I do apologize. That belongs to the room next door. I'll take it off right away. Is there anything else I can do for you?
    W: Actually, yes. Could you {{request.said}}? That would be a great help.
  questions:
  - stem: What did the woman like most about the hotel?
    correct: '{{liked.option}}'
    distractorsFrom: liked.option
    explanation: Après « Best of all », **« {{liked.said}} »** fait l’éloge de « {{liked.option}} », pas de « {{distractors[0]}} ».
  - stem: What was added to the bill by mistake?
    correct: '{{charge.option}}'
    distractorsFrom: charge.option
    explanation: On lui a facturé **« {{charge.said}} »**, donc « {{charge.option}} ». Elle ne conteste pas « {{distractors[0]}} ».
  - stem: What does the woman ask the man to do?
    correct: '{{request.option}}'
    distractorsFrom: request.option
    explanation: Sa dernière demande, **« {{request.said}} »**, équivaut à « {{request.option}} » et non à « {{distractors[0]}} ».
- id: p3-travel-car-rental
  variantCount: 20
  parameters:
    need:
      columns: [said, option]
      rows:
      - something with room for seven people | A large number of seats
      - something that doesn't use much gas | Good fuel economy
      - something that can handle mountain tracks | Off-road ability
      - something that can guide me to an address | A navigation system
      - something that can hold a lot of boxes | Plenty of cargo space
    extra:
      columns: [said, option]
      rows:
      - our full protection plan, in case of an accident | Buying insurance
      - joining our club for frequent renters | Becoming a member
      - putting our app on your phone | Installing some software
      - taking the coast road, as the highway is jammed | Using another route
      - photographing the car before you drive off | Taking some pictures
    return:
      columns: [said, option]
      rows:
      - next to the departures terminal | At an airport
      - where the ferries come in | At a port
      - right by the main railway platforms | At a train station
      - in the lobby of the Grand Pine Inn | At a hotel
      - among the stores at Westgate Mall | At a shopping center
  script: |
    W: Welcome to Corrigan Car Rental. Do you have a reservation with us today?
    M: No, this trip came up at the last minute. I need {{need.said}}, for three days.
    W: Let me check the lot. You're in luck. We have exactly one vehicle like that left. And I'd strongly recommend {{extra.said}}.
    M: All right, I'll do that. One more thing. Do I have to bring the car back here? I'll be finishing my trip in Fairview.
    W: No, you can leave it at our Fairview office. It's {{return.said}}, and it's open until midnight.
  questions:
  - stem: What does the man want in a vehicle?
    correct: '{{need.option}}'
    distractorsFrom: need.option
    explanation: Il cherche **« {{need.said}} »**, soit « {{need.option}} ». Il ne parle pas de « {{distractors[0]}} ».
  - stem: What does the woman recommend?
    correct: '{{extra.option}}'
    distractorsFrom: extra.option
    explanation: Elle conseille **« {{extra.said}} »**, ce qui revient à « {{extra.option}} » et non à « {{distractors[0]}} ».
  - stem: Where can the man return the vehicle?
    correct: '{{return.option}}'
    distractorsFrom: return.option
    explanation: L’agence de Fairview est **« {{return.said}} »**, donc « {{return.option}} » et non « {{distractors[0]}} ».
- id: p3-travel-train-platform
  variantCount: 20
  parameters:
    city:
      columns: [said, option]
      rows:
      - Ashford | Platform 1
      - Brookfield | Platform 3
      - Clayton | Platform 4
      - Dunmore | Platform 7
      - Elmwood | Platform 9
    late:
      columns: [said, option]
      rows:
      - my alarm didn't go off | She overslept.
      - my taxi sat in a jam for ages | She was stuck in traffic.
      - I had to go back home for my wallet | She forgot an item.
      - I took a wrong turn on the way here | She got lost.
      - my meeting went on far too long | She was held up at work.
    warning:
      columns: [said, option]
      rows:
      - there's nothing to eat or drink on board | It has no food service.
      - you may have to stand, as it's nearly full | It is very crowded.
      - it calls at every little town on the way | It makes many stops.
      - you won't be able to get online on board | It has no Internet access.
      - it's running about ten minutes behind | It is slightly delayed.
  passage: |
    | Destination | Platform |
    | --- | --- |
    | Ashford | 1 |
    | Brookfield | 3 |
    | Clayton | 4 |
    | Dunmore | 7 |
    | Elmwood | 9 |
  script: |
    W: Hello. I've just missed my train because {{late.said}}. Can I use this ticket on the next one, or do I need to buy another?
    M: Let me see. You have a flexible fare, so it's valid all day. Where are you headed?
    W: To {{city.said}}. I'd like to get there as soon as I can, because someone's meeting me.
    M: There's one leaving shortly. The platform is shown on the board above you. I should warn you, though, that {{warning.said}}.
    W: I can live with that. I'm just relieved that I don't have to pay twice.
  questions:
  - stem: Why did the woman miss her train?
    correct: '{{late.option}}'
    distractorsFrom: late.option
    explanation: Tu déduis la réponse de **« {{late.said}} »**. Son récit ne correspond pas à « {{distractors[0]}} »
  - stem: Look at the graphic. Where will the woman board her train?
    correct: '{{city.option}}'
    distractorsFrom: city.option
    explanation: Elle va à **{{city.said}}**, que le tableau associe à « {{city.option}} ». « {{distractors[0]}} » dessert une autre ville.
  - stem: What does the man say about the next train?
    correct: '{{warning.option}}'
    distractorsFrom: warning.option
    explanation: La réponse reformule son avertissement, **« {{warning.said}} »**. Il ne dit pas « {{distractors[0]}} »
- id: p3-travel-lost-suitcase
  variantCount: 20
  parameters:
    feature:
      columns: [said, option]
      rows:
      - it's bright orange | Its color
      - it's nearly twice as big as a normal one | Its size
      - it's made entirely of aluminum | Its material
      - it's perfectly round, like a drum | Its shape
      - it's covered in stars and stripes | Its pattern
    content:
      columns: [said, option]
      rows:
      - the suit and shirts I need this week | Business clothing
      - the pills I take every evening | Some medication
      - the presents I bought for my hosts | Some gifts
      - my camera and all its lenses | Photography equipment
      - the drawings for a house I'm designing | Building plans
    next:
      columns: [said, option]
      rows:
      - phone the airport where you changed planes | Make a call
      - have a look in our back room | Search a storage area
      - go and get my supervisor | Find a manager
      - run off a copy of your passport | Photocopy a document
      - type your details into our tracking system | Enter some data
  script: |
    M: Excuse me. I came in from Madrid an hour ago, with one stop on the way, and my suitcase still hasn't appeared. Everyone else has already left.
    W: I'm sorry about that. Is there anything that would help us recognize it?
    M: Yes, {{feature.said}}. You really can't miss it. I'm quite worried, because it contains {{content.said}}.
    W: I understand. Most bags turn up within a few hours, and we deliver them free of charge. If you'll wait here a moment, I'll {{next.said}}.
    M: Thank you. I'll be sitting right over there by the window.
  questions:
  - stem: According to the man, what makes his suitcase easy to recognize?
    correct: '{{feature.option}}'
    distractorsFrom: feature.option
    explanation: La description **« {{feature.said}} »** concerne « {{feature.option}} ». Il ne dit rien sur « {{distractors[0]}} ».
  - stem: What is in the suitcase?
    correct: '{{content.option}}'
    distractorsFrom: content.option
    explanation: La valise contient **« {{content.said}} »**, soit « {{content.option}} », et non « {{distractors[0]}} ».
  - stem: What will the woman do next?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Elle annonce **« I'll {{next.said}} »**, c’est-à-dire « {{next.option}} », pas « {{distractors[0]}} ».
- id: p3-travel-guided-tour
  variantCount: 20
  parameters:
    tour:
      columns: [said, option]
      rows:
      - tasting local dishes at six different stalls | Regional food
      - looking at the city's most remarkable buildings | Architecture
      - spotting birds and seals along the shore | Wildlife
      - visiting places where famous movies were shot | Film locations
      - exploring the homes of our great novelists | Literature
    bring:
      columns: [said, option]
      rows:
      - an umbrella or a waterproof coat | Rain gear
      - sneakers or good walking boots | Comfortable footwear
      - some coins and small bills | Some cash
      - a full bottle of water | Something to drink
      - a hat and some sunscreen | Sun protection
    discount:
      columns: [said, option]
      rows:
      - you're both still at university | They are students.
      - you're staying at one of our partner hotels | They are guests of a certain hotel.
      - you've been out with us before | They are returning customers.
      - you're paying a whole week ahead | They are booking early.
      - you both live in the county | They are local residents.
  script: |
    W: Hi. My friend and I would like to sign up for next Saturday's tour. Here are our forms. What exactly does it involve?
    M: You'll spend about three hours {{tour.said}}. It's our most popular outing, and we keep the groups small.
    M2: That sounds perfect. Is there anything we should bring with us?
    M: Just {{bring.said}}. We take care of everything else.
    W: Great. And it's forty dollars each, isn't it?
    M: Normally, yes. But I see here that {{discount.said}}, so it's only thirty.
    M2: Even better! I'll put both tickets on my card.
  questions:
  - stem: What is the focus of the tour?
    correct: '{{tour.option}}'
    distractorsFrom: tour.option
    explanation: Le programme, **« {{tour.said}} »**, a pour thème « {{tour.option}} » et non « {{distractors[0]}} ».
  - stem: What are the customers advised to bring?
    correct: '{{bring.option}}'
    distractorsFrom: bring.option
    explanation: Il leur suffit d’apporter **« {{bring.said}} »**, soit « {{bring.option}} ». L’employé ne cite pas « {{distractors[0]}} ».
  - stem: Why will the customers pay a lower price?
    correct: '{{discount.option}}'
    distractorsFrom: discount.option
    explanation: La réduction tient à **« {{discount.said}} »**, ce que la réponse reformule. Le motif n’est pas « {{distractors[0]}} »
- id: p3-travel-trip-booking
  variantCount: 20
  parameters:
    purpose:
      columns: [said, option]
      rows:
      - to agree on the terms of a deal with a distributor | To negotiate a contract
      - to run our stand at an industry fair | To work at a trade show
      - to look at buildings for our new branch | To view some properties
      - to find engineers who'd like to join us | To recruit employees
      - to accept a prize on behalf of the company | To receive an award
    preference:
      columns: [said, option]
      rows:
      - I'd rather not change planes | A direct route
      - I'd like to sit where I can stretch my legs | A spacious seat
      - I'd like to leave before eight in the morning | An early departure
      - I'd like something to eat with no meat in it | A vegetarian meal
      - I'd like to be able to change the dates later | A flexible ticket
    reminder:
      columns: [said, option]
      rows:
      - hold on to proof of everything you pay for | Keep her receipts
      - make sure your passport hasn't expired | Check a travel document
      - change some dollars into won before you go | Obtain local currency
      - set up an out-of-office reply | Create an automatic message
      - take a plug that fits the outlets there | Pack a power adapter
  script: |
    W: Hi, Marcus. I need you to arrange a trip for me. I'm going to Seoul on the ninth {{purpose.said}}.
    M: No problem. That's a very busy time of year over there, so I'd better book today. Do you have any preferences for the flight?
    W: Only one. If possible, {{preference.said}}.
    M: That shouldn't be difficult. I'll send you two or three options this afternoon. And since it's your first trip abroad for us, don't forget to {{reminder.said}}.
    W: Good thing you mentioned it. I'll make a note of that right now.
  questions:
  - stem: Why is the woman going to Seoul?
    correct: '{{purpose.option}}'
    distractorsFrom: purpose.option
    explanation: Elle part **« {{purpose.said}} »**, autrement dit « {{purpose.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman request?
    correct: '{{preference.option}}'
    distractorsFrom: preference.option
    explanation: Son unique souhait, **« {{preference.said}} »**, correspond à « {{preference.option}} ». « Only one » exclut « {{distractors[0]}} ».
  - stem: What does the man remind the woman to do?
    correct: '{{reminder.option}}'
    distractorsFrom: reminder.option
    explanation: « Don't forget to » introduit **« {{reminder.said}} »**, soit « {{reminder.option}} » et non « {{distractors[0]}} ».
- id: p3-travel-taxi-detour
  variantCount: 20
  parameters:
    destination:
      columns: [said, option]
      rows:
      - The play I'm seeing starts at seven | To a theater
      - The soccer match kicks off at seven | To a stadium
      - My plane starts boarding at seven | To an airport
      - Visiting hours on my aunt's ward start at seven | To a hospital
      - The chef is only holding my table until seven | To a restaurant
    closure:
      columns: [said, option]
      rows:
      - marching bands are going through there all evening | A parade is taking place.
      - a big oak came down across it | A tree has fallen.
      - they're laying fresh asphalt | The road is being paved.
      - it's under a foot of water | The area is flooded.
      - a crew is shooting a movie there | A film is being made.
    question:
      columns: [said, option]
      rows:
      - Do you take credit cards | A payment method
      - Could you come back for me at ten | A return trip
      - Is there somewhere I can plug in my phone | A charging outlet
      - Could you make it a little warmer back here | The temperature
      - Roughly how much will the ride come to | The total fare
  script: |
    W: Excuse me, driver, do you think we'll make it in time? {{destination.said}}.
    M: We should, but I can't take Harbor Street. It's closed because {{closure.said}}. I'm going to go around by the river instead.
    W: Isn't that quite a bit longer? I really can't afford to be late.
    M: Only by a mile or so, and there are hardly any traffic lights. I've been that way twice already today. I'd say we'll be there in twenty minutes.
    W: All right, you know the city better than I do. Oh, and one other thing. {{question.said}}?
  questions:
  - stem: Where is the woman most likely going?
    correct: '{{destination.option}}'
    distractorsFrom: destination.option
    explanation: L’indice **« {{destination.said}} »** mène à « {{destination.option}} ». Rien ne suggère « {{distractors[0]}} ».
  - stem: Why is a street closed?
    correct: '{{closure.option}}'
    distractorsFrom: closure.option
    explanation: La réponse reformule l’explication du chauffeur, **« {{closure.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman ask about at the end of the conversation?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Sa question **« {{question.said}}? »** porte sur « {{question.option}} », pas sur « {{distractors[0]}} ».
- id: p3-travel-room-complaint
  variantCount: 20
  parameters:
    problem:
      columns: [said, option]
      rows:
      - the people next door are playing loud music | Some guests are noisy.
      - the shower only runs cold | There is no hot water.
      - the bed is unmade and the trash is full | A room was not cleaned.
      - the whole place stinks of cigarettes | There is a bad smell.
      - the door won't stay shut when I turn the key | A lock is broken.
    morning:
      columns: [said, option]
      rows:
      - I'm sitting my law finals | Take an examination
      - I'm a guest on a breakfast television show | Appear on a program
      - I'm playing in a tennis tournament | Compete in a sports event
      - I'm teaching thirty managers to negotiate | Lead a workshop
      - I'm behind the wheel for six hundred miles | Go on a long drive
    send:
      columns: [said, option]
      rows:
      - a basket of fruit and chocolates | Some snacks
      - a bunch of fresh roses | Some flowers
      - two passes for our sauna and massage rooms | Spa vouchers
      - a certificate for a night's stay at no cost | A lodging coupon
      - a pair of seats for the local cinema | Movie tickets
  script: |
    W: Front desk, this is Irene speaking. How may I help you?
    M: Hello, this is Mr. Haddad in room two-eighteen. I've just checked in, and {{problem.said}}.
    W: I'm terribly sorry, sir. That should never have happened. I can have someone look into it within the hour.
    M: I'm afraid I can't wait that long. I need to get to sleep, because tomorrow {{morning.said}}.
    W: In that case, let me move you to the sixth floor. A porter will be right up with the key, and he'll also bring {{send.said}}, with our apologies.
  questions:
  - stem: What problem does the man report?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: Sa plainte, **« {{problem.said}} »**, est résumée par la réponse. Il ne signale pas « {{distractors[0]}} »
  - stem: What will the man do tomorrow?
    correct: '{{morning.option}}'
    distractorsFrom: morning.option
    explanation: Il veut dormir car demain **« {{morning.said}} »**, soit « {{morning.option}} » et non « {{distractors[0]}} ».
  - stem: What will the man receive as an apology?
    correct: '{{send.option}}'
    distractorsFrom: send.option
    explanation: Le bagagiste apportera **« {{send.said}} »**, donc « {{send.option}} », pas « {{distractors[0]}} ».
- id: p3-travel-airport-pickup
  variantCount: 20
  parameters:
    visitor:
      columns: [said, option]
      rows:
      - who's designing our new headquarters | An architect
      - who's going through our financial records | An auditor
      - who's writing a magazine piece about us | A journalist
      - who's representing us in the court case | A lawyer
      - who's translating at our talks with the Japanese team | An interpreter
    meaning:
      columns: [said, option]
      rows:
      - I'm worried she won't find our building | To dismiss a concern about directions
      - I'm worried she won't recognize any of us | To dismiss a concern about unfamiliar faces
      - I'm worried our cold winter will surprise her | To dismiss a concern about the weather
      - I'm worried she won't know the dress code | To dismiss a concern about clothing rules
      - I'm worried our security checks will confuse her | To dismiss a concern about entry procedures
    task:
      columns: [said, option]
      rows:
      - get us a table somewhere for dinner | Make a restaurant reservation
      - find her a desk for the week | Set up a work space
      - check that her room at the inn is still booked | Confirm some accommodations
      - write up a timetable for her visit | Prepare an itinerary
      - pick out a little welcome present | Choose a gift
  script: |
    M: Ms. Varga lands at two tomorrow. She's the one {{visitor.said}}.
    W: Right. She said she'd rent a car at the airport and come straight over. You look a little anxious. Is something bothering you?
    M: Well, I want everything to go smoothly, and {{meaning.said}}.
    W: She was here last January, you know.
    M: Was she? That was before I joined the company. In that case, is there anything left to do before she arrives?
    W: Just one thing. Could you {{task.said}}? I meant to do it yesterday, but I ran out of time.
  questions:
  - stem: Who most likely is Ms. Varga?
    correct: '{{visitor.option}}'
    distractorsFrom: visitor.option
    explanation: Son rôle, **« {{visitor.said}} »**, est celui de « {{visitor.option}} » et non de « {{distractors[0]}} ».
  - stem: Why does the woman say, "She was here last January"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Elle rassure son collègue, qui vient de dire **« {{meaning.said}} »**. « {{distractors[0]}} » répondrait à une autre inquiétude.
    difficulty: 3
  - stem: What is the man asked to do?
    correct: '{{task.option}}'
    distractorsFrom: task.option
    explanation: Il reste à **« {{task.said}} »**, soit « {{task.option}} ». « Just one thing » exclut « {{distractors[0]}} ».
