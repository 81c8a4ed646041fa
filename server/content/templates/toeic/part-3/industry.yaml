exam: TOEIC
part: '3'
templates:
- id: p3-industry-line-stoppage
  variantCount: 20
  parameters:
    product:
      columns: [said, option]
      rows:
      - dolls and puzzles | Toys
      - sandals and sneakers | Footwear
      - lemonade and iced tea | Beverages
      - toasters and blenders | Kitchen appliances
      - lipsticks and face creams | Cosmetics
    cause:
      columns: [said, option]
      rows:
      - the conveyor belt has snapped | A part has broken.
      - the main motor is getting dangerously hot | A machine is overheating.
      - we've used up all our cardboard boxes | Some packaging has run out.
      - the labels are coming out upside down | Items are being marked incorrectly.
      - there's oil all over the floor | A liquid has spilled.
    plan:
      columns: [said, option]
      rows:
      - ask the crew to stay late tonight | Request overtime work
      - warn the buyer that it may be a day late | Notify a customer
      - see if our Dayton plant can make some of it | Contact another factory
      - send what we have ready now and the rest later | Split a shipment
      - book a plane instead of a truck | Use faster transportation
  script: |
    W: Hassan, why has line three stopped? It's been quiet for the last ten minutes.
    M: I had to shut it down, because {{cause.said}}. We're dealing with it, but we won't be running again before two o'clock.
    W: That's bad timing. We have that big order of {{product.said}} due out on Friday, and we were already behind.
    M: I know. Even at full speed, I doubt we can make up four hours during normal shifts.
    W: All right. You concentrate on getting the line going, and I'll {{plan.said}}. Come and find me as soon as anything changes.
  questions:
  - stem: Why has a production line stopped?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La réponse généralise **« {{cause.said}} »**. Il ne signale pas « {{distractors[0]}} »
  - stem: What does the factory produce?
    correct: '{{product.option}}'
    distractorsFrom: product.option
    explanation: La commande porte sur des **« {{product.said}} »**, donc « {{product.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: What does the woman say she will do?
    correct: '{{plan.option}}'
    distractorsFrom: plan.option
    explanation: Elle annonce **« I'll {{plan.said}} »**, soit « {{plan.option}} », pas « {{distractors[0]}} ».
- id: p3-industry-safety-inspection
  variantCount: 20
  parameters:
    good:
      columns: [said, option]
      rows:
      - every worker I saw had a helmet and goggles on | The use of protective gear
      - your maintenance logs are completely up to date | The record keeping
      - there isn't a speck of dust anywhere | The cleanliness
      - every corner of the plant is nice and bright | The lighting
      - the air is fresh even in the paint shop | The ventilation
    issue:
      columns: [said, option]
      rows:
      - some crates are stacked in front of the emergency door | An exit is blocked.
      - the bandage box on the wall is empty | First-aid supplies are missing.
      - the smoke detector made no sound when I tested it | An alarm does not work.
      - the handrail on the stairs moves when you lean on it | A railing is loose.
      - the warning notices are too faded to read | Some signs are illegible.
    follow:
      columns: [said, option]
      rows:
      - send me a picture once it's been dealt with | Submit a photograph
      - be here when I come back on the tenth | Attend a second inspection
      - pay a penalty of two hundred dollars | Pay a fine
      - take our half-day course for supervisors | Complete some training
      - put my report up where all the staff can see it | Display a document
  script: |
    W: Well, Mr. Kowalski, I've finished my inspection of the plant, and for the most part I'm very satisfied. I was particularly glad to see that {{good.said}}.
    M: Thank you. We've worked hard on that this year. Did you find anything that needs attention?
    W: Just one thing. In the east building, {{issue.said}}.
    M: I wasn't aware of that. I'll have someone take care of it this afternoon. Will it affect our certificate?
    W: Not if you act quickly. But before I can renew it, you'll also have to {{follow.said}}.
    M: I understand. That won't be a problem.
  questions:
  - stem: What is the woman pleased with?
    correct: '{{good.option}}'
    distractorsFrom: good.option
    explanation: Le compliment **« {{good.said}} »** concerne « {{good.option}} », et non « {{distractors[0]}} ».
  - stem: What problem did the woman find?
    correct: '{{issue.option}}'
    distractorsFrom: issue.option
    explanation: Son seul constat négatif, **« {{issue.said}} »**, est résumé par la réponse. Elle ne relève pas « {{distractors[0]}} »
  - stem: What must the man do to have a certificate renewed?
    correct: '{{follow.option}}'
    distractorsFrom: follow.option
    explanation: Il devra **« {{follow.said}} »**, soit « {{follow.option}} ». Elle n’exige pas « {{distractors[0]}} ».
- id: p3-industry-shipping-options
  variantCount: 20
  parameters:
    content:
      columns: [said, option]
      rows:
      - two oil paintings for a gallery | Artwork
      - some stethoscopes and thermometers for a clinic | Medical instruments
      - a set of brake pads for a garage | Car parts
      - some pieces of silk and cotton for a tailor | Fabric
      - a pair of violins for an orchestra | Musical instruments
    speed:
      columns: [said, option]
      rows:
      - by this evening | $90
      - tomorrow | $60
      - in three days | $40
      - in a week | $25
      - in two weeks | $15
    advice:
      columns: [said, option]
      rows:
      - put some more foam around the contents | Adding padding
      - cover it against loss or damage | Purchasing insurance
      - have the recipient sign for it | Requiring a signature
      - write your own address on the back | Including sender details
      - get text messages telling you where it is | Signing up for tracking alerts
  passage: |
    | Service | Delivery time | Price |
    | --- | --- | --- |
    | Courier | Same day | $90 |
    | Express | 1 day | $60 |
    | Priority | 3 days | $40 |
    | Standard | 7 days | $25 |
    | Economy | 14 days | $15 |
  script: |
    M: Good morning. I'd like to send this box to Chicago, please.
    W: Certainly. Could you put it on the scale for me? And I'll need to know what's inside.
    M: It's {{content.said}}.
    W: Thank you. Here's a list of our services for a package of that weight. How soon does it have to be there?
    M: My customer needs it {{speed.said}}. There's no point in paying for anything faster than that.
    W: All right. For a shipment like this one, I'd also advise you to {{advice.said}}.
    M: Good idea. I'd hate for anything to go wrong, since it's their first order with us.
  questions:
  - stem: What is the man sending?
    correct: '{{content.option}}'
    distractorsFrom: content.option
    explanation: Le colis contient **« {{content.said}} »**, soit « {{content.option}} », et non « {{distractors[0]}} ».
  - stem: Look at the graphic. What is the price of the service the man will use?
    correct: '{{speed.option}}'
    distractorsFrom: speed.option
    explanation: Le colis doit arriver **« {{speed.said}} »**, délai facturé {{speed.option}} dans le tableau. {{distractors[0]}} correspond à un autre délai.
  - stem: What does the woman recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Elle conseille de **« {{advice.said}} »**, c’est-à-dire « {{advice.option}} », pas « {{distractors[0]}} ».
- id: p3-industry-driver-dispatch
  variantCount: 20
  parameters:
    problem:
      columns: [said, option]
      rows:
      - the gate is chained shut and nobody's answering | A site is locked.
      - there's no such number on this street | An address is incorrect.
      - my truck is too tall for the bridge on their road | His vehicle is too high.
      - the customer says she never ordered any of this | A delivery was refused.
      - my engine has died a mile from the site | His truck has broken down.
    cargo:
      columns: [said, option]
      rows:
      - it's all ice cream, and it won't stay frozen forever | It must be kept cold.
      - it's all glassware, and it breaks very easily | It is fragile.
      - it's worth over a hundred thousand dollars | It is valuable.
      - it weighs so much that I can't lift any of it alone | It is heavy.
      - it was supposed to be here last Friday | It is overdue.
    instruction:
      columns: [said, option]
      rows:
      - take your lunch break now | Stop for a meal
      - read me the reference on your paperwork | Provide an order number
      - text me exactly where you are | Send his location
      - write down what happened in your log | Record an incident
      - warn your next customer that you'll be late | Call another client
  script: |
    M: Dispatch, this is Tony in truck nine. I'm trying to make the Pemberton delivery, but {{problem.said}}.
    W: That's all we need today. Is that your last stop?
    M: No, I have two more after this one. And I'll be glad to get this load off the truck, because {{cargo.said}}.
    W: Understood. I'll talk to the operations manager and see how she wants to handle it. She's in a meeting, so it might take twenty minutes or so. Meanwhile, please {{instruction.said}}.
    M: Will do. Call me on my mobile when you know more, as the radio keeps cutting out.
  questions:
  - stem: What problem does the man report?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse résume **« {{problem.said}} »**. Sa situation n’est pas « {{distractors[0]}} »
  - stem: What does the man say about his load?
    correct: '{{cargo.option}}'
    distractorsFrom: cargo.option
    explanation: Tu déduis la réponse de **« {{cargo.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman tell the man to do?
    correct: '{{instruction.option}}'
    distractorsFrom: instruction.option
    explanation: En attendant, il doit **« {{instruction.said}} »**, soit « {{instruction.option}} », et non « {{distractors[0]}} ».
- id: p3-industry-prototype-test
  variantCount: 20
  parameters:
    testers:
      columns: [said, option]
      rows:
      - people who clean hotel rooms for a living | Professional housekeepers
      - people in their seventies and eighties | Older adults
      - people with dogs or cats at home | Pet owners
      - people who work right here in our offices | Company employees
      - people with babies and toddlers | Parents of young children
    flaw:
      columns: [said, option]
      rows:
      - it needs recharging after ten minutes | Its battery life
      - you can't hold a conversation while it's on | Its noise level
      - it's a struggle to carry upstairs | Its weight
      - nobody could work out which button does what | Its controls
      - the dust container fills up after one room | Its capacity
    deadline:
      columns: [said, option]
      rows:
      - we're exhibiting it at the home appliance expo | A trade show
      - the factory starts making it | The start of production
      - we're filming the television ad | A commercial shoot
      - the directors are gathering to see it | A board meeting
      - government inspectors are checking it for hazards | A safety review
  script: |
    W: The results are in from the trial of our cordless vacuum cleaner. We lent it to fifty {{testers.said}}.
    M: And what did they think?
    W: They loved how well it cleans. But nearly all of them said that {{flaw.said}}.
    M2: I was afraid of that. My engineers have a couple of ideas, but we'd need about six weeks to try them out.
    M: Six weeks is too long. Remember, {{deadline.said}} a month from today, and that date can't be moved.
    M2: Then I'll need two more people on my team. With extra help, we might just make it.
  questions:
  - stem: Who tested the product?
    correct: '{{testers.option}}'
    distractorsFrom: testers.option
    explanation: L’appareil a été prêté à des **« {{testers.said}} »**, soit « {{testers.option}} », et non « {{distractors[0]}} ».
  - stem: What aspect of the product was criticized?
    correct: '{{flaw.option}}'
    distractorsFrom: flaw.option
    explanation: La critique **« {{flaw.said}} »** vise « {{flaw.option}} », pas « {{distractors[0]}} ».
  - stem: What is scheduled in a month?
    correct: '{{deadline.option}}'
    distractorsFrom: deadline.option
    explanation: Dans un mois, **« {{deadline.said}} »**, c’est-à-dire « {{deadline.option}} ». Personne n’annonce « {{distractors[0]}} ».
- id: p3-industry-warehouse-space
  variantCount: 20
  parameters:
    cause:
      columns: [said, option]
      rows:
      - we're stocking up for the December rush | A busy season is approaching.
      - a big retailer backed out of its purchase | An order was canceled.
      - we shut our other depot and moved everything here | A facility was closed.
      - someone typed five thousand instead of five hundred | A purchasing error was made.
      - so many buyers are sending the new model back | Products are being returned.
    idea:
      columns: [said, option]
      rows:
      - put in racks that go right up to the ceiling | Installing taller shelves
      - lease the empty building across the road | Renting more space
      - sell off the older stock at half price | Holding a clearance sale
      - give the older stock to a charity | Donating some goods
      - ask our suppliers to hold their next shipments | Delaying some deliveries
    request:
      columns: [said, option]
      rows:
      - a rough idea of the total price | A cost estimate
      - the quantity of each item we have | An inventory count
      - the dates for each step | A timeline
      - a drawing of where everything is now | A floor plan
      - the names of the people who'd work on it | A staff list
  script: |
    M: Thanks for coming down to the warehouse, Ms. Tanaka. I wanted you to see this for yourself. We have pallets standing in every aisle.
    W: Goodness, I can hardly get through. How did it get so full?
    M: It's mainly because {{cause.said}}. The forklift drivers are finding it very hard to do their jobs.
    W: I can imagine. We can't leave it like this. What do you propose?
    M: I think the best thing would be to {{idea.said}}.
    W: That might be the answer, but I can't approve it on the spot. Send me {{request.said}}, and I'll decide by Friday.
  questions:
  - stem: Why is the warehouse so full?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La réponse reformule la cause, **« {{cause.said}} »**. Il n’invoque pas « {{distractors[0]}} »
  - stem: What does the man propose?
    correct: '{{idea.option}}'
    distractorsFrom: idea.option
    explanation: Sa solution, **« {{idea.said}} »**, revient à « {{idea.option}} » et non à « {{distractors[0]}} ».
  - stem: What does the woman ask for?
    correct: '{{request.option}}'
    distractorsFrom: request.option
    explanation: Elle veut recevoir **« {{request.said}} »**, soit « {{request.option}} », pas « {{distractors[0]}} ».
- id: p3-industry-plant-visit
  variantCount: 20
  parameters:
    visitor:
      columns: [said, option]
      rows:
      - I'm writing a story on local manufacturers | To research an article
      - my firm is thinking of buying its parts from you | To evaluate a supplier
      - I need a setting for a scene in my next movie | To scout a film location
      - I'd like to bring my pupils here next term | To plan a school trip
      - my fund may put some money into your company | To consider an investment
    rule:
      columns: [said, option]
      rows:
      - put these plugs in your ears | Use hearing protection
      - leave your camera here with me | Hand over a device
      - take off your rings and bracelet | Remove her jewelry
      - promise in writing not to reveal our methods | Sign an agreement
      - swap your shoes for these boots | Change her footwear
    pride:
      columns: [said, option]
      rows:
      - all our electricity comes from panels on the roof | It runs on solar power.
      - robots do nine-tenths of the work | It is highly automated.
      - nobody has been hurt here in twelve years | It has a good safety record.
      - the machines never stop, day or night | It operates continuously.
      - it belongs to the people who work here | It is owned by its employees.
  script: |
    M: You must be Ms. Laurent. Welcome to Brandt Precision. I'm Oliver, and I'll be showing you around the plant today.
    W: Thank you for making the time. As I said on the phone, {{visitor.said}}.
    M: Yes, and I hope you'll find the visit useful. Before we go through these doors, I have to ask you to {{rule.said}}.
    W: Of course. It's much bigger than it looks from the road, isn't it?
    M: Everyone says that. But what really sets this factory apart is that {{pride.said}}. Follow me, and we'll start with the cutting area.
  questions:
  - stem: Why is the woman visiting the factory?
    correct: '{{visitor.option}}'
    distractorsFrom: visitor.option
    explanation: Elle rappelle **« {{visitor.said}} »**. Son but est donc « {{visitor.option}} », pas « {{distractors[0]}} ».
  - stem: What is the woman asked to do?
    correct: '{{rule.option}}'
    distractorsFrom: rule.option
    explanation: La consigne **« {{rule.said}} »** équivaut à « {{rule.option}} ». Il ne demande pas « {{distractors[0]}} ».
  - stem: According to the man, what is special about the factory?
    correct: '{{pride.option}}'
    distractorsFrom: pride.option
    explanation: « Sets apart » signifie « distingue », et la réponse reformule **« {{pride.said}} »**. Il ne dit pas « {{distractors[0]}} »
- id: p3-industry-supplier-price
  variantCount: 20
  parameters:
    material:
      columns: [said, option]
      rows:
      - oak and pine boards | Lumber
      - steel and copper sheets | Metal
      - wool and linen rolls | Textiles
      - cartons and bubble wrap | Packaging
      - chips and circuit boards | Electronic components
    cause:
      columns: [said, option]
      rows:
      - diesel for our trucks has gone way up | Higher fuel costs
      - we've given all our workers a raise | Increased wages
      - there's a new duty on everything we bring in from abroad | An import tax
      - our landlord has doubled what we pay for the site | A rent increase
      - the dollar is worth less than it was | A weaker currency
    deal:
      columns: [said, option]
      rows:
      - commit to us for the next three years | Sign a longer contract
      - take twice as much each time | Place larger orders
      - settle each invoice within a week | Pay more quickly
      - send your own trucks to get the goods | Collect the orders
      - introduce us to another buyer | Make a referral
  script: |
    W: Mr. Osei, I've just received your new price list, and I was surprised to see that {{material.said}} are up by twelve percent.
    M: I know it's a big jump, and we put it off for as long as we could. The fact is, {{cause.said}}.
    W: I sympathize, but we've been buying from you for eight years. I'd hate to have to start looking elsewhere.
    M: And we'd hate to lose you. I could keep you at the old rate, provided that you {{deal.said}}.
    W: That might be possible. Let me discuss it with my partner, and I'll call you back tomorrow.
  questions:
  - stem: What does the man's company supply?
    correct: '{{material.option}}'
    distractorsFrom: material.option
    explanation: Les **« {{material.said}} »** relèvent de « {{material.option}} », et non de « {{distractors[0]}} ».
  - stem: What reason does the man give for a price change?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: Il se justifie par **« {{cause.said}} »**, soit « {{cause.option}} ». Il ne cite pas « {{distractors[0]}} ».
  - stem: What must the woman's company do to keep the old price?
    correct: '{{deal.option}}'
    distractorsFrom: deal.option
    explanation: « Provided that » pose la condition **« {{deal.said}} »**, soit « {{deal.option}} » et non « {{distractors[0]}} ».
- id: p3-industry-construction-progress
  variantCount: 20
  parameters:
    building:
      columns: [said, option]
      rows:
      - the first pupils are due in their classrooms | A school
      - the first patients are due on the wards | A hospital
      - the first tenants are due to move into their homes | An apartment building
      - the first match is due to be played | A sports stadium
      - the first shoppers are due in the stores | A shopping mall
    setback:
      columns: [said, option]
      rows:
      - it poured for nine days in a row | Wet weather
      - we dug up some ancient pottery | A historical discovery
      - the windows showed up a month late | A delayed delivery
      - the architect redrew the entire entrance | A design change
      - our crane stopped working | An equipment failure
    meaning:
      columns: [said, option]
      rows:
      - Can I tell the painters to start tomorrow? | To advise against decorating the walls
      - Can I bring the mayor for a tour tomorrow? | To advise against an official visit
      - Can I have the desks and chairs brought in tomorrow? | To advise against a furniture delivery
      - Can I send someone to take publicity pictures tomorrow? | To advise against a photo session
      - Can I have the carpets put down tomorrow? | To advise against installing flooring
  script: |
    W: Good morning, Frank. I've come to see how the work is going. As you know, {{building.said}} in September.
    M: We'll be ready by then, but it's going to be close. We lost quite a bit of time when {{setback.said}}.
    W: Yes, I saw that in your report. Still, it looks as if you've made good progress since my last visit. {{meaning.said}}
    M: Well, we haven't finished the roof.
    W: Oh, I couldn't tell from down here. I'll hold off for now, then.
    M: That would be best. Ask me again in a couple of weeks.
  questions:
  - stem: What is being built?
    correct: '{{building.option}}'
    distractorsFrom: building.option
    explanation: L’indice **« {{building.said}} »** désigne « {{building.option}} », et non « {{distractors[0]}} ».
  - stem: What slowed down the project?
    correct: '{{setback.option}}'
    distractorsFrom: setback.option
    explanation: Du temps a été perdu quand **« {{setback.said}} »**, soit « {{setback.option}} ». Il n’évoque pas « {{distractors[0]}} ».
  - stem: Why does the man say, "we haven't finished the roof"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: C’est un non indirect à **« {{meaning.said}} »** « {{distractors[0]}} » répondrait à une question qu’elle ne pose pas.
    difficulty: 3
- id: p3-industry-orchard-harvest
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - we had just the right mix of sun and rain | Favorable weather
      - the new pipes bring water to every tree | An irrigation system
      - we bought the field next door | Additional land
      - we've been feeding the soil with a different product | A new fertilizer
      - we put twenty hives among the trees | The introduction of bees
    need:
      columns: [said, option]
      rows:
      - enough hands to do the picking | Finding workers
      - enough room in the cold shed | Storing the crop
      - enough trucks to get it all to town | Transporting the crop
      - enough customers for so much fruit | Finding buyers
      - enough cash to cover this month's bills | Paying expenses
    venture:
      columns: [said, option]
      rows:
      - pressing and bottling our own juice | Producing a beverage
      - showing visitors around on weekends | Offering tours
      - renting out the barn for weddings | Hosting events
      - turning the cottage into a guesthouse | Providing lodging
      - planting a few rows of cherries | Growing another fruit
  script: |
    M: I've just walked through the whole orchard, Beth, and I've never seen so many apples. We could have a third more than last year.
    W: I thought so. It must be because {{reason.said}}.
    M: No doubt. My only worry is that we won't have {{need.said}}.
    W: Let me make some calls about that this afternoon. You know, if the season goes well, we'll finally be able to try something new. I've been thinking about {{venture.said}}.
    M: You've been talking about that for years. Let's get through the harvest first, and then we'll sit down and look at the numbers.
  questions:
  - stem: According to the woman, what explains the large harvest?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: Elle l’attribue à **« {{reason.said}} »**, soit « {{reason.option}} », et non à « {{distractors[0]}} ».
  - stem: What is the man worried about?
    correct: '{{need.option}}'
    distractorsFrom: need.option
    explanation: Il craint de ne pas avoir **« {{need.said}} »**. Son souci est « {{need.option}} », pas « {{distractors[0]}} ».
  - stem: What is the woman considering?
    correct: '{{venture.option}}'
    distractorsFrom: venture.option
    explanation: Elle songe à **« {{venture.said}} »**, c’est-à-dire « {{venture.option}} », et non « {{distractors[0]}} ».
