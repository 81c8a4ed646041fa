exam: TOEIC
part: '3'
templates:
- id: p3-dining-group-booking
  variantCount: 20
  parameters:
    group:
      columns: [said, option]
      rows:
      - my parents, aunts and cousins | Her relatives
      - people I went to college with | Her former classmates
      - the people I play volleyball with | Her teammates
      - some of my firm's biggest customers | Her clients
      - the families who live on my street | Her neighbors
    seating:
      columns: [said, option]
      rows:
      - out on the terrace, in the fresh air | An outdoor table
      - somewhere with a door we can close | A private room
      - where we can look out over the lake | A view of the water
      - right next to the jazz band | Seats near the musicians
      - somewhere with no steps, as one guest uses a wheelchair | An accessible area
    policy:
      columns: [said, option]
      rows:
      - pay a quarter of the bill up front | Leave a deposit
      - pick their dishes a few days ahead | Order in advance
      - be seated by six thirty | Arrive early
      - settle everything on one card | Make a single payment
      - call us the day before to say they're still coming | Confirm a booking
  script: |
    M: Good afternoon, this is the Copper Kettle. How may I help you?
    W: Hi. I'd like to reserve a table for fourteen on the twelfth of May. I'm organizing a dinner for {{group.said}}.
    M: Let me check the book. Yes, we can fit you in that evening. Do you have any preference about where you sit?
    W: Yes, we'd like to be {{seating.said}}.
    M: That can be arranged. I should mention that we ask parties of more than ten to {{policy.said}}. Would that be all right?
    W: That's perfectly reasonable. Please put it under the name Lindqvist. I'll spell that for you.
  questions:
  - stem: Who is the woman organizing a dinner for?
    correct: '{{group.option}}'
    distractorsFrom: group.option
    explanation: Elle invite **« {{group.said}} »**, c’est-à-dire « {{group.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman request?
    correct: '{{seating.option}}'
    distractorsFrom: seating.option
    explanation: Elle veut être placée **« {{seating.said}} »**, soit « {{seating.option}} ». Elle ne demande pas « {{distractors[0]}} ».
  - stem: What are large groups required to do?
    correct: '{{policy.option}}'
    distractorsFrom: policy.option
    explanation: Les groupes doivent **« {{policy.said}} »**, autrement dit « {{policy.option}} ». Il n’impose pas « {{distractors[0]}} ».
- id: p3-dining-new-dish
  variantCount: 20
  parameters:
    origin:
      columns: [said, option]
      rows:
      - My grandmother used to make it every Sunday | From a family member
      - I tasted something like it while touring Peru | From a trip abroad
      - One of our regulars described it to me | From a customer
      - I watched a chef make it on a late-night show | From a television program
      - I came across it in an old volume of recipes | From a cookbook
    comment:
      columns: [said, option]
      rows:
      - there's so much chili that my mouth is burning | It is too spicy.
      - it's all rather brown and dull on the plate | It looks unappealing.
      - there's hardly enough here for a main course | The portion is small.
      - it took you nearly an hour to make | It is slow to prepare.
      - it's almost the same as the stew we already serve | It resembles another dish.
    plan:
      columns: [said, option]
      rows:
      - have the waiters try it before we open | Ask the staff to taste it
      - work out what we'd spend on each serving | Calculate its cost
      - offer it as the special for just one night | Serve it on a trial basis
      - think of something catchy to call it | Choose a name for it
      - put a picture of it on our social media page | Share a photograph of it
  script: |
    M: Rosa, do you have a minute? I've been working on a lamb dish for the autumn menu, and I'd like your opinion.
    W: It smells wonderful. Where did you get the idea?
    M: {{origin.said}}, and I've been wanting to try my own version ever since. So, what do you think?
    W: The meat is beautifully tender. My only concern is that {{comment.said}}.
    M: That's a fair point. I'm sure I can do something about that by the weekend.
    W: Good. Once you have, let's {{plan.said}}. The new menus don't go to the printer until the end of the month.
  questions:
  - stem: Where did the man get the idea for a dish?
    correct: '{{origin.option}}'
    distractorsFrom: origin.option
    explanation: Il raconte **« {{origin.said}} »**, d’où « {{origin.option}} » et non « {{distractors[0]}} ».
  - stem: What concerns the woman about the dish?
    correct: '{{comment.option}}'
    distractorsFrom: comment.option
    explanation: La réponse résume sa seule réserve, **« {{comment.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the woman propose doing with the dish?
    correct: '{{plan.option}}'
    distractorsFrom: plan.option
    explanation: « Let's » introduit sa proposition, **« {{plan.said}} »**, soit « {{plan.option}} », pas « {{distractors[0]}} ».
- id: p3-dining-lunch-specials
  variantCount: 20
  parameters:
    dish:
      columns: [said, option]
      rows:
      - the soup | $7
      - the salad | $9
      - the omelet | $10
      - the pasta | $12
      - the fish | $15
    change:
      columns: [said, option]
      rows:
      - we've painted the walls and replaced all the tables | It was redecorated.
      - a couple from Portland bought the business | It has new owners.
      - we took over the shop next door and doubled our space | It was enlarged.
      - we've started staying open until midnight | It has longer hours.
      - we've started bringing orders to people's offices | It now delivers.
    hurry:
      columns: [said, option]
      rows:
      - my parking meter runs out soon | She must move her car.
      - I'm having my eyes tested at one | She has a medical appointment.
      - my boss is phoning me at my desk at one | She is expecting a call.
      - my bus only comes once an hour | She has to catch a bus.
      - my students will be waiting for me at one | She has to teach a class.
  passage: |
    | Lunch special | Price |
    | --- | --- |
    | Tomato soup | $7 |
    | Garden salad | $9 |
    | Cheese omelet | $10 |
    | Mushroom pasta | $12 |
    | Grilled fish | $15 |
  script: |
    M: Welcome back to the Bluebell Café! We haven't seen you in a while.
    W: I know, I've been working out of town since the spring. Has anything changed while I was away?
    M: As a matter of fact, {{change.said}}. But the cooking is just the same. Today's specials are up on the board, and the prices include tax.
    W: They all sound good. I think I'll have {{dish.said}}, and just a glass of tap water. Will it take long? I can't stay, because {{hurry.said}}.
    M: Not at all. Find yourself a seat, and I'll bring it over in five minutes.
  questions:
  - stem: What does the man say about the café?
    correct: '{{change.option}}'
    distractorsFrom: change.option
    explanation: La nouveauté, **« {{change.said}} »**, est résumée par la réponse. Il ne dit pas « {{distractors[0]}} »
  - stem: Look at the graphic. How much will the woman pay?
    correct: '{{dish.option}}'
    distractorsFrom: dish.option
    explanation: Elle commande **« {{dish.said}} »**, à {{dish.option}} dans le tableau. {{distractors[0]}} est le prix d’un autre plat.
    difficulty: 1
  - stem: Why is the woman in a hurry?
    correct: '{{hurry.option}}'
    distractorsFrom: hurry.option
    explanation: Tu déduis la réponse de **« {{hurry.said}} »**. Rien n’indique « {{distractors[0]}} »
- id: p3-dining-catering-update
  variantCount: 20
  parameters:
    change:
      columns: [said, option]
      rows:
      - we're now expecting eighty people instead of fifty | To increase a guest count
      - we've moved it from Tuesday to Thursday | To report a new date
      - it'll be at the town hall instead of our office | To give a different location
      - several people have told me they can't eat nuts | To mention a dietary need
      - we can only spend half of what we'd planned | To announce a budget cut
    supply:
      columns: [said, option]
      rows:
      - plates, glasses and cutlery | Tableware
      - two people to wait on your guests | Serving staff
      - balloons and centerpieces | Decorations
      - folding chairs and tables | Furniture
      - speakers and a microphone | Sound equipment
    send:
      columns: [said, option]
      rows:
      - a new version of our agreement to sign | A revised contract
      - a list of the dishes I'd suggest | A proposed menu
      - a few of our pastries to try | Some food samples
      - comments from companies we've worked for | Some references
      - a drawing of how we'd arrange the room | A floor plan
  script: |
    W: Silver Spoon Catering, Joanna speaking.
    M: Hello, this is Peter Nakamura from Ridley Insurance. It's about the staff lunch you're preparing for us next month. I wanted to let you know that {{change.said}}.
    W: Thanks for telling me so early. That gives us plenty of time to adjust. While I have you on the line, did you know that we can also provide {{supply.said}}?
    M: No, I didn't. That would save me from having to deal with a second company. Please add that to our order.
    W: Certainly. And I'll send over {{send.said}} by the end of the day tomorrow.
  questions:
  - stem: Why is the man calling?
    correct: '{{change.option}}'
    distractorsFrom: change.option
    explanation: Il appelle pour dire **« {{change.said}} »**, donc « {{change.option}} » et non « {{distractors[0]}} ».
  - stem: What does the woman say her company can provide?
    correct: '{{supply.option}}'
    distractorsFrom: supply.option
    explanation: Elle propose aussi **« {{supply.said}} »**, soit « {{supply.option}} », pas « {{distractors[0]}} ».
  - stem: What will the woman send?
    correct: '{{send.option}}'
    distractorsFrom: send.option
    explanation: Elle enverra **« {{send.said}} »**, c’est-à-dire « {{send.option}} ». Elle ne promet pas « {{distractors[0]}} ».
- id: p3-dining-missing-ingredient
  variantCount: 20
  parameters:
    item:
      columns: [said, option]
      rows:
      - shrimp and mussels | Seafood
      - cream and butter | Dairy products
      - peaches and strawberries | Fruit
      - beef and pork | Meat
      - carrots and spinach | Vegetables
    guest:
      columns: [said, option]
      rows:
      - the woman who reviews restaurants for the Herald | A food critic
      - the man who runs city hall | A local politician
      - that singer who's playing at the arena | A musician
      - the captain of the national basketball team | An athlete
      - the woman who may fund our second restaurant | An investor
    fix:
      columns: [said, option]
      rows:
      - drive to the covered market and get some myself | Go shopping
      - ask the bistro next door to lend us some | Borrow from a neighbor
      - replace those dishes with something else tonight | Change a menu
      - phone a different wholesaler | Contact another supplier
      - see whether there's any left in the basement | Check a storage area
  script: |
    W: Luis, this morning's delivery has just come in, and the {{item.said}} we ordered aren't on the truck.
    M: You're joking. We need those for half of what we serve. Did the driver say why?
    W: He thinks they were left behind at the depot, and he can't come back until tomorrow.
    M: Of all the days for this to happen! You know who's booked a table for this evening, don't you? It's {{guest.said}}.
    W: I know. So what do you want to do? We open in three hours.
    M: You keep the kitchen running, and I'll {{fix.said}}.
  questions:
  - stem: What is missing from a delivery?
    correct: '{{item.option}}'
    distractorsFrom: item.option
    explanation: Il manque **« {{item.said}} »**, de la catégorie « {{item.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: Who is expected this evening?
    correct: '{{guest.option}}'
    distractorsFrom: guest.option
    explanation: La périphrase **« {{guest.said}} »** désigne « {{guest.option}} », pas « {{distractors[0]}} ».
  - stem: What will the man do next?
    correct: '{{fix.option}}'
    distractorsFrom: fix.option
    explanation: Il décide **« I'll {{fix.said}} »**, soit « {{fix.option}} ». Il n’envisage pas « {{distractors[0]}} ».
- id: p3-dining-table-complaint
  variantCount: 20
  parameters:
    problem:
      columns: [said, option]
      rows:
      - my risotto is barely lukewarm | Her food is cold.
      - I asked for the chicken, and this is duck | She got the wrong dish.
      - there's lipstick on this glass | An item is not clean.
      - I've been waiting forty minutes for my starter | The service is slow.
      - this table rocks every time I touch it | Some furniture is unsteady.
    excuse:
      columns: [said, option]
      rows:
      - three of our people called in sick | It is short of staff.
      - we only opened for business on Monday | It is a new establishment.
      - we have a wedding party of ninety upstairs | It is hosting a large event.
      - our electricity was off until six | It had a power failure.
      - a television crew has been in our way all evening | It is being filmed.
    gesture:
      columns: [said, option]
      rows:
      - a slice of chocolate cake for each of you, on the house | Free desserts
      - twenty percent off tonight's check | A reduced bill
      - a card for fifty dollars toward your next visit | A gift certificate
      - coffee or tea for the table, at our expense | Complimentary drinks
      - a signed copy of our chef's recipe collection | A cookbook
  script: |
    M: Good evening. I'm the manager. Your server said you wanted to speak with me. Is something the matter?
    W: Yes. I don't like to complain, but {{problem.said}}.
    M2: And we chose this place because a colleague spoke so highly of it. We came all the way across town.
    M: I'm very sorry, and I'll see to it immediately. It's no excuse, but {{excuse.said}}, so things aren't running as smoothly as they should. Please let me offer you {{gesture.said}}.
    W: That's kind of you. We do appreciate your coming over to talk to us in person.
  questions:
  - stem: What does the woman complain about?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse reformule sa plainte, **« {{problem.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the manager say about the restaurant?
    correct: '{{excuse.option}}'
    distractorsFrom: excuse.option
    explanation: Son explication, **« {{excuse.said}} »**, est résumée par la réponse. Il n’invoque pas « {{distractors[0]}} »
  - stem: What does the manager offer?
    correct: '{{gesture.option}}'
    distractorsFrom: gesture.option
    explanation: Il offre **« {{gesture.said}} »**, soit « {{gesture.option}} », et non « {{distractors[0]}} ».
- id: p3-dining-food-truck
  variantCount: 20
  parameters:
    career:
      columns: [said, option]
      rows:
      - flying passenger jets | A pilot
      - looking after patients on a hospital ward | A nurse
      - writing code for mobile apps | A programmer
      - wiring houses and offices | An electrician
      - arguing cases in court | A lawyer
    challenge:
      columns: [said, option]
      rows:
      - getting all the licenses from the city | Obtaining permits
      - persuading a bank to lend me the money | Securing a loan
      - finding dependable people to work with me | Hiring reliable staff
      - cooking in such a tiny kitchen | Working in a small space
      - getting up at four every morning | Keeping an early schedule
    future:
      columns: [said, option]
      rows:
      - putting a second truck on the road | Add another vehicle
      - getting my sauces into supermarkets | Sell products in stores
      - showing beginners how to make my dishes | Give cooking lessons
      - bringing out a collection of my recipes | Publish a book
      - moving into a real dining room with tables | Open a restaurant
  script: |
    M: Welcome back to Small Business Hour. My guest is Mina Castell, whose food truck has people lining up around the block. Mina, you haven't always been a cook, have you?
    W: No, I spent twelve years {{career.said}}. But I'd always dreamed of working for myself.
    M: And what was the hardest thing about starting out?
    W: Without a doubt, {{challenge.said}}. There were days when I nearly gave up.
    M: I'm sure your customers are glad you didn't. So, what's next for you?
    W: Well, I haven't told anyone this yet, but next spring I'll be {{future.said}}.
  questions:
  - stem: What was the woman's previous job?
    correct: '{{career.option}}'
    distractorsFrom: career.option
    explanation: Elle a passé douze ans à **« {{career.said}} »**, le travail de « {{career.option}} » et non de « {{distractors[0]}} ».
  - stem: What did the woman find most difficult?
    correct: '{{challenge.option}}'
    distractorsFrom: challenge.option
    explanation: Le plus dur a été **« {{challenge.said}} »**, soit « {{challenge.option}} ». Elle ne cite pas « {{distractors[0]}} ».
  - stem: What does the woman plan to do next spring?
    correct: '{{future.option}}'
    distractorsFrom: future.option
    explanation: Son projet, **« {{future.said}} »**, revient à « {{future.option}} », pas à « {{distractors[0]}} ».
- id: p3-dining-cafeteria-survey
  variantCount: 20
  parameters:
    finding:
      columns: [said, option]
      rows:
      - fewer fried dishes and more salads | Healthier food
      - to spend less time standing in line | Faster service
      - to pay less for a meal | Lower prices
      - more places to sit | Additional seating
      - to be able to get breakfast at seven | An earlier opening time
    barrier:
      columns: [said, option]
      rows:
      - we've already spent this year's money | A lack of funds
      - our agreement with the caterer is fixed until June | An existing contract
      - the director has turned that idea down before | A manager's opposition
      - only thirty people actually answered | A low response rate
      - the builders will be working in there all spring | A construction project
    step:
      columns: [said, option]
      rows:
      - go and see how the firm next door does it | Visit another company
      - put the main results on a single page | Write a summary
      - get a few volunteers together to meet monthly | Form a committee
      - send everyone a note to say we're grateful | Thank the participants
      - dig out last year's answers to compare | Review earlier results
  script: |
    W: I've finished going through the survey about the staff cafeteria. One request came up far more often than any other.
    M: Let me guess. Better coffee?
    W: Surprisingly, no. People want {{finding.said}}. I think we should act on it as soon as we can.
    M: I'd like to, but it won't be easy. Don't forget that {{barrier.said}}.
    W: That's true. Still, if we ask for people's opinions and then do nothing, they won't bother to reply next time.
    M: You're right. As a first step, I'll {{step.said}}. Then we can talk about it again on Friday.
  questions:
  - stem: According to the survey, what do employees want?
    correct: '{{finding.option}}'
    distractorsFrom: finding.option
    explanation: Les salariés veulent **« {{finding.said}} »**, soit « {{finding.option}} », et non « {{distractors[0]}} ».
  - stem: What obstacle does the man mention?
    correct: '{{barrier.option}}'
    distractorsFrom: barrier.option
    explanation: Il rappelle que **« {{barrier.said}} »**, donc « {{barrier.option}} ». Il n’évoque pas « {{distractors[0]}} ».
  - stem: What does the man say he will do?
    correct: '{{step.option}}'
    distractorsFrom: step.option
    explanation: Sa première étape, **« {{step.said}} »**, équivaut à « {{step.option}} », pas à « {{distractors[0]}} ».
- id: p3-dining-bakery-wholesale
  variantCount: 20
  parameters:
    business:
      columns: [said, option]
      rows:
      - a forty-room inn by the lake | A hotel
      - the elementary academy on Birch Road | A school
      - a place where people come to lift weights and swim | A fitness center
      - the city's collection of modern paintings | An art museum
      - the boats that carry commuters across the bay | A ferry service
    appeal:
      columns: [said, option]
      rows:
      - all your flour comes from farms around here | It uses local ingredients.
      - you took first prize at the national baking contest | It won a competition.
      - you never wrap anything in plastic | It limits packaging waste.
      - you charge less than anyone else in town | It has low prices.
      - you've been here for over a hundred years | It has a long history.
    condition:
      columns: [said, option]
      rows:
      - take at least sixty pieces a day | Place a minimum order
      - send someone to collect them | Arrange her own pickup
      - commit to a full year | Sign a long-term agreement
      - show our name wherever you serve them | Display the bakery's brand
      - settle the bill at the start of each month | Pay in advance
  script: |
    W: Good morning. Are you the owner? I manage {{business.said}}, and we're looking for someone to supply us with fresh pastries every day.
    M: Yes, I am. We do have a few business customers already. May I ask what made you think of us?
    W: Well, I read that {{appeal.said}}, and that really caught my attention.
    M: That's nice to hear. We could certainly do it, starting next month. The only condition is that you'd have to {{condition.said}}.
    W: I don't think that would be a problem. Let me buy a box of croissants now, so my colleagues can try them.
  questions:
  - stem: What does the woman manage?
    correct: '{{business.option}}'
    distractorsFrom: business.option
    explanation: Elle dirige **« {{business.said}} »**, autrement dit « {{business.option}} », et non « {{distractors[0]}} ».
  - stem: Why is the woman interested in the bakery?
    correct: '{{appeal.option}}'
    distractorsFrom: appeal.option
    explanation: Elle a lu que **« {{appeal.said}} »**, ce que la réponse résume. Elle ne dit pas « {{distractors[0]}} »
  - stem: What would the woman be required to do?
    correct: '{{condition.option}}'
    distractorsFrom: condition.option
    explanation: L’unique condition est **« {{condition.said}} »**, soit « {{condition.option}} ». « The only » exclut « {{distractors[0]}} ».
- id: p3-dining-shift-swap
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - my sister is getting her diploma | To attend a graduation
      - I'm finally taking my driving test | To take an exam
      - I'm carrying everything over to my new apartment | To move to a new home
      - my band has been asked to play at a festival | To give a performance
      - I'm meeting my parents off their plane | To pick up some relatives
    meaning:
      columns: [said, option]
      rows:
      - Maybe Jonas could run the kitchen in my place | To object to Jonas supervising the cooks
      - Maybe Jonas could teach the trainee in my place | To object to Jonas instructing a beginner
      - Maybe Jonas could do the weekly ordering for me | To object to Jonas buying supplies
      - Maybe Jonas could prepare my special sauces | To object to Jonas making certain recipes
      - Maybe Jonas could do the evening's accounts for me | To object to Jonas handling the finances
    advice:
      columns: [said, option]
      rows:
      - put a note up in the break room | Posting a notice
      - phone our downtown restaurant and see who's free | Calling another location
      - bring it up when we all meet this afternoon | Asking at a meeting
      - offer to work Carla's Sunday in exchange | Trading shifts
      - try the agency that sends us temporary cooks | Using a staffing service
  script: |
    M: Ms. Duarte, I know it's short notice, but could I have this Saturday off? It's because {{reason.said}}.
    W: Saturday's our busiest day, Eric. I don't mind in principle, but someone has to cover your duties. Do you have anyone in mind?
    M: {{meaning.said}}.
    W: He only started on Monday.
    M: That's true. I suppose it's a lot to ask. I'm not sure who else there is, though.
    W: Why don't you {{advice.said}}? If you find someone with enough experience by Thursday, I'll be happy to change the schedule.
    M: Thanks. I'll let you know how it goes.
  questions:
  - stem: Why does the man want a day off?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: Son motif, **« {{reason.said}} »**, correspond à « {{reason.option}} » et non à « {{distractors[0]}} ».
  - stem: Why does the woman say, "He only started on Monday"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Elle écarte l’idée **« {{meaning.said}} »**, car Jonas débute. « {{distractors[0]}} » concerne une tâche dont personne ne parle.
    difficulty: 3
  - stem: What does the woman suggest?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: « Why don't you » introduit le conseil **« {{advice.said}} »**, soit « {{advice.option}} », pas « {{distractors[0]}} ».
