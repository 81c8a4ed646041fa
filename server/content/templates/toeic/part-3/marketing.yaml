exam: TOEIC
part: '3'
templates:
- id: p3-marketing-campaign-results
  variantCount: 20
  parameters:
    product:
      columns: [said, option]
      rows:
      - shampoos and conditioners | Hair care products
      - chips and crackers | Snack foods
      - tents and sleeping bags | Camping gear
      - earphones and speakers | Audio equipment
      - rings and bracelets | Jewelry
    group:
      columns: [said, option]
      rows:
      - people who are still in college | Students
      - people who've reached the end of their careers | Retirees
      - people who live on farms and in villages | Rural residents
      - people who live in other countries | Overseas customers
      - people who are raising small children | Young parents
    idea:
      columns: [said, option]
      rows:
      - get a well-known actor to appear in our ads | Hiring a celebrity
      - put our name on a soccer team's shirts | Sponsoring a sports club
      - give some away for people to try | Distributing free products
      - sit down with a dozen of them and ask what they want | Holding a focus group
      - come up with a new catchphrase | Changing a slogan
  script: |
    M: I've got the results of the spring campaign for our {{product.said}}. Overall, sales rose by nine percent.
    W: That's better than we predicted. Did they go up across the board?
    M: Not quite. There's one group we're still not reaching at all, and that's {{group.said}}. Most of them have never even heard of us.
    W: That's a big market to be missing. We have some money left in this year's budget. Why don't we {{idea.said}}?
    M: I like that. Let's put a short proposal together and show it to the director when she gets back on Monday.
  questions:
  - stem: What does the speakers' company sell?
    correct: '{{product.option}}'
    distractorsFrom: product.option
    explanation: Les **« {{product.said}} »** relèvent de « {{product.option}} », et non de « {{distractors[0]}} ».
    difficulty: 1
  - stem: Which group has the company failed to reach?
    correct: '{{group.option}}'
    distractorsFrom: group.option
    explanation: La périphrase **« {{group.said}} »** désigne « {{group.option}} », pas « {{distractors[0]}} ».
  - stem: What does the woman suggest?
    correct: '{{idea.option}}'
    distractorsFrom: idea.option
    explanation: « Why don't we » introduit **« {{idea.said}} »**, soit « {{idea.option}} ». Elle ne propose pas « {{distractors[0]}} ».
- id: p3-marketing-logo-review
  variantCount: 20
  parameters:
    business:
      columns: [said, option]
      rows:
      - we mow lawns and look after gardens | A landscaping service
      - we pack up people's homes and drive everything across town | A moving company
      - we plan and book people's vacations | A travel agency
      - we look after toddlers while their parents work | A day care center
      - we wash and press suits and dresses | A dry cleaner
    change:
      columns: [said, option]
      rows:
      - try green instead of purple | Use a different color
      - make our name twice as big | Enlarge some lettering
      - get rid of the little bird | Remove an image
      - put in the year we were founded | Add a date
      - make it a circle instead of a square | Change a shape
    deadline:
      columns: [said, option]
      rows:
      - our vans are being repainted | Some vehicles will be painted.
      - our new site goes live | A website will be launched.
      - we're ordering shirts for all the staff | Some uniforms will be ordered.
      - we open our second office | A new location will open.
      - we have a full page in the city magazine | An advertisement will appear.
  script: |
    M: Thanks for coming to the studio, Ms. Brennan. Here's the first version of your new logo. What's your reaction?
    W: Oh, it's very elegant. As you know, {{business.said}}, so it's important that we look friendly and dependable. I think you've captured that.
    M: I'm glad. Is there anything you'd like me to do differently?
    W: Just one thing. Could you {{change.said}}?
    M: Certainly, that won't take long. I can have the final files ready by next Wednesday.
    W: Could you make it Monday? I'm sorry to rush you, but {{deadline.said}} at the end of next week.
  questions:
  - stem: What type of business does the woman work for?
    correct: '{{business.option}}'
    distractorsFrom: business.option
    explanation: L’activité **« {{business.said}} »** est celle de « {{business.option}} », pas de « {{distractors[0]}} ».
  - stem: What does the woman ask the man to do to a logo?
    correct: '{{change.option}}'
    distractorsFrom: change.option
    explanation: Sa seule retouche, **« {{change.said}} »**, revient à « {{change.option}} » et non à « {{distractors[0]}} ».
  - stem: What will happen at the end of next week?
    correct: '{{deadline.option}}'
    distractorsFrom: deadline.option
    explanation: La réponse reformule **« {{deadline.said}} »**. Elle n’annonce pas « {{distractors[0]}} »
- id: p3-marketing-booth-setup
  variantCount: 20
  parameters:
    location:
      columns: [said, option]
      rows:
      - everyone passes us as they come through the doors | It is near the entrance.
      - we have twice the floor space we had last year | It is larger than before.
      - our biggest rival is right across the aisle | It faces a competitor.
      - people eating at the snack bar can all see us | It is close to a dining area.
      - we're up on the balcony level this time | It is on an upper floor.
    missing:
      columns: [said, option]
      rows:
      - the booklets that list all our products | Some catalogs
      - the long cloth sign with our name on it | A banner
      - the extension cords for the screens | Some cables
      - the pens and key rings we're handing out | Some giveaways
      - the passes we wear around our necks | Some badges
    action:
      columns: [said, option]
      rows:
      - go down and look in the van | Check a vehicle
      - ask the people running the show if they've seen it | Speak to the organizers
      - phone the office in case it's still there | Call his workplace
      - run back and see if it's in my room | Return to a hotel
      - look up the tracking number online | Trace a shipment
  script: |
    W: So this is our booth. What do you think? The trade show opens in two hours, so we'd better start unpacking.
    M: It's interesting that {{location.said}}. That could make quite a difference to the number of visitors we get.
    W: We'll soon find out. Wait a minute, there are only five boxes here, and we packed six. I can't see the one with {{missing.said}}.
    M: Are you sure? We can't really do without that. You keep setting up the table, and I'll {{action.said}}.
    W: All right, but please be quick. I can't lift the display case by myself.
  questions:
  - stem: What does the man say about the booth?
    correct: '{{location.option}}'
    distractorsFrom: location.option
    explanation: Tu déduis la réponse de **« {{location.said}} »**. Rien n’indique « {{distractors[0]}} »
  - stem: What is the woman unable to find?
    correct: '{{missing.option}}'
    distractorsFrom: missing.option
    explanation: Le carton manquant contient **« {{missing.said}} »**, soit « {{missing.option}} », et non « {{distractors[0]}} ».
  - stem: What will the man do next?
    correct: '{{action.option}}'
    distractorsFrom: action.option
    explanation: Il annonce **« I'll {{action.said}} »**, donc « {{action.option}} », pas « {{distractors[0]}} ».
- id: p3-marketing-venue-choice
  variantCount: 20
  parameters:
    event:
      columns: [said, option]
      rows:
      - the evening when we unveil our new phone | A product launch
      - the yearly gathering of everyone who owns our stock | A shareholders' meeting
      - the party for our twenty-fifth year in business | An anniversary celebration
      - the day when job seekers come to meet our managers | A recruitment event
      - the auction we hold to support the food bank | A charity event
    venue:
      columns: [said, option]
      rows:
      - somewhere for two hundred guests to leave their cars | Alder Hall
      - meals cooked right there on the premises | Bayview House
      - some space where people can go out in the open air | Crane Lodge
      - bedrooms for people who want to stay the night | Dover Court
      - a raised platform for the speakers | Elgin Center
    next:
      columns: [said, option]
      rows:
      - drive over and see it this afternoon | Visit a site
      - make sure it's free on our date | Check availability
      - see what other customers have said about it | Read some reviews
      - try to talk them into a better rate | Negotiate a price
      - get the finance director to agree | Seek approval
  passage: |
    | Venue | Special feature |
    | --- | --- |
    | Alder Hall | Large parking lot |
    | Bayview House | On-site catering |
    | Crane Lodge | Garden terrace |
    | Dover Court | Accommodations |
    | Elgin Center | Stage |
  script: |
    W: Have you found anywhere yet for {{event.said}}? The invitations need to go out soon.
    M: I've narrowed it down to these five places. They're all about the same size, but each one offers something that the others don't.
    W: Let me see. Well, the one thing we really must have is {{venue.said}}. People complained about that last time.
    M: In that case, there's only one possibility. Shall I go ahead and book it?
    W: Not just yet. I'd like to {{next.said}} first. I'll let you know by tomorrow morning at the latest.
  questions:
  - stem: What kind of event are the speakers planning?
    correct: '{{event.option}}'
    distractorsFrom: event.option
    explanation: La périphrase **« {{event.said}} »** décrit « {{event.option}} », et non « {{distractors[0]}} ».
  - stem: Look at the graphic. Which venue will the speakers most likely choose?
    correct: '{{venue.option}}'
    distractorsFrom: venue.option
    explanation: Il leur faut **« {{venue.said}} »**, l’atout de {{venue.option}} dans le tableau. {{distractors[0]}} offre autre chose.
    difficulty: 3
  - stem: What does the woman want to do before booking?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Elle veut d’abord **« {{next.said}} »**, soit « {{next.option}} », pas « {{distractors[0]}} ».
- id: p3-marketing-keynote-cancellation
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - she's lost her voice completely | She is unwell.
      - the airline pilots are on strike | She cannot get a flight.
      - she'd promised the same day to another event | She has a schedule conflict.
      - her passport ran out last week | A document has expired.
      - her daughter's baby has arrived early | She has a family commitment.
    substitute:
      columns: [said, option]
      rows:
      - he started three companies before he was thirty | He is an entrepreneur.
      - he lives just ten minutes from the hall | He is based nearby.
      - he gave a terrific talk for us two years ago | He has spoken there before.
      - he never asks to be paid for speaking | He does not charge a fee.
      - he and our speaker wrote their book together | He is the speaker's coauthor.
    task:
      columns: [said, option]
      rows:
      - tell the print shop to hold the programs | Stop a printing job
      - take her picture off our home page | Update a website
      - cancel her room at the Regent | Call off a hotel booking
      - write to everyone who's bought a ticket | Notify the attendees
      - explain things to the companies funding us | Contact the sponsors
  script: |
    M: I've just had a message from Professor Adeyemi. She can't give the opening speech at our conference on Friday, because {{reason.said}}.
    W: Oh, no. We have four hundred people coming. Can either of you think of a replacement?
    M2: What about Martin Kessler? He knows the subject inside out, and {{substitute.said}}.
    W: That's an excellent idea. Do you have his number?
    M2: I think so. I'll try to reach him right now.
    W: Thanks. And Paul, whatever he says, we need to {{task.said}}. Can I leave that to you?
    M: Of course. I'll do it straight away.
  questions:
  - stem: Why has Professor Adeyemi canceled?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: Tu déduis la réponse de **« {{reason.said}} »**. Rien n’indique « {{distractors[0]}} »
  - stem: What is mentioned about Martin Kessler?
    correct: '{{substitute.option}}'
    distractorsFrom: substitute.option
    explanation: La réponse reformule **« {{substitute.said}} »**. Personne ne dit « {{distractors[0]}} »
  - stem: What is Paul asked to do?
    correct: '{{task.option}}'
    distractorsFrom: task.option
    explanation: Paul doit **« {{task.said}} »**, soit « {{task.option}} », et non « {{distractors[0]}} ».
- id: p3-marketing-print-order
  variantCount: 20
  parameters:
    item:
      columns: [said, option]
      rows:
      - the lists of dishes for your restaurant | Menus
      - the cards asking people to your gala | Invitations
      - the big sheets you're putting up around town | Posters
      - the stickers that go on your jam jars | Labels
      - the twelve-month planners you give your clients | Calendars
    issue:
      columns: [said, option]
      rows:
      - the photo comes out all fuzzy | An image is unclear.
      - your street name has a letter missing | A word is misspelled.
      - the last line runs off the edge | Some text is cut off.
      - our software can't open it | A format is incompatible.
      - your phone number has only six digits | A number is incomplete.
    upgrade:
      columns: [said, option]
      rows:
      - make it eight hundred instead of five hundred | Increase a quantity
      - use something thicker and shinier to print on | Choose different paper
      - have them a day sooner than we agreed | Speed up an order
      - have them brought to me instead of collecting them | Arrange a delivery
      - split the bill into two monthly amounts | Pay in installments
  script: |
    W: Hello, Mr. Dufresne? This is Kelly from Inkwell Printing. I'm calling about {{item.said}}.
    M: Oh, yes. Are they ready already?
    W: Not yet, I'm afraid. We were checking the file you sent us, and we noticed that {{issue.said}}. We didn't want to go ahead without asking you.
    M: I'm so glad you caught that. I'll have my designer send you a new version within the hour. And since you haven't started, could I {{upgrade.said}}?
    W: Certainly. That will change the total slightly, so I'll e-mail you a new quote this afternoon.
  questions:
  - stem: What has the man ordered?
    correct: '{{item.option}}'
    distractorsFrom: item.option
    explanation: La périphrase **« {{item.said}} »** désigne des « {{item.option}} », pas des « {{distractors[0]}} ».
  - stem: What problem does the woman mention?
    correct: '{{issue.option}}'
    distractorsFrom: issue.option
    explanation: La réponse résume le défaut du fichier, **« {{issue.said}} »**. Elle ne signale pas « {{distractors[0]}} »
  - stem: What does the man want to do?
    correct: '{{upgrade.option}}'
    distractorsFrom: upgrade.option
    explanation: Il demande à **« {{upgrade.said}} »**, soit « {{upgrade.option}} », et non « {{distractors[0]}} ».
- id: p3-marketing-commercial-shoot
  variantCount: 20
  parameters:
    setting:
      columns: [said, option]
      rows:
      - on the sand, right by the waves | At a beach
      - among the pine trees, miles from anywhere | In a forest
      - on top of a forty-story tower | On a rooftop
      - on a platform, with trains going by | At a station
      - in a barnyard, with cows and tractors | On a farm
    meaning:
      columns: [said, option]
      rows:
      - I'd love to get a few shots from a helicopter | To rule out filming from the air
      - I'd love to have an orchestra record the music | To rule out hiring musicians
      - I'd love to get a real movie star for the lead | To rule out casting a celebrity
      - I'd love to add a third day of shooting | To rule out extending a schedule
      - I'd love to have all the outfits specially made | To rule out ordering custom costumes
    due:
      columns: [said, option]
      rows:
      - the final version of the actors' lines | A script
      - the names of everyone on the crew | A staff list
      - the owner's written permission to film there | An authorization
      - your drawings of each scene | Some sketches
      - proof that the cameras are covered against damage | An insurance certificate
  script: |
    M: I've found the perfect place to shoot the perfume commercial. We'll be {{setting.said}}, just as the sun comes up.
    W: The client is going to love that. Is everything else falling into place?
    M: Pretty much. There's one more thing that would make it really special, though. {{meaning.said}}.
    W: Diego, we've already spent ninety percent of the budget.
    M: I know, I know. It was worth asking. I'll manage with what we have.
    W: I'm sure it'll look wonderful. Now, I'm meeting the client on Thursday, so I need {{due.said}} by Wednesday night.
  questions:
  - stem: Where will a commercial be filmed?
    correct: '{{setting.option}}'
    distractorsFrom: setting.option
    explanation: Le décor, **« {{setting.said}} »**, se situe « {{setting.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why does the woman say, "we've already spent ninety percent of the budget"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Elle rejette le souhait **« {{meaning.said}} »**, faute d’argent. « {{distractors[0]}} » vise une dépense dont il ne parle pas.
    difficulty: 3
  - stem: What does the woman need by Wednesday?
    correct: '{{due.option}}'
    distractorsFrom: due.option
    explanation: Elle attend **« {{due.said}} »**, soit « {{due.option}} », pas « {{distractors[0]}} ».
- id: p3-marketing-conference-desk
  variantCount: 20
  parameters:
    field:
      columns: [said, option]
      rows:
      - teachers and school principals | Education
      - growers and cattle breeders | Agriculture
      - doctors and nurses | Health care
      - hotel and resort managers | Hospitality
      - bankers and fund managers | Finance
    problem:
      columns: [said, option]
      rows:
      - you're down for tomorrow only, not today | He is registered for another day.
      - your card was declined when you signed up | His payment did not go through.
      - your colleague's name is on the booking instead | His ticket is in another name.
      - someone has already picked up your pass | His badge has been taken.
      - you seem to have signed up twice | He has a duplicate booking.
    wait:
      columns: [said, option]
      rows:
      - help yourself to coffee and a muffin | Have some refreshments
      - leave your jacket and bag in the cloakroom | Store his belongings
      - look through the list of today's talks | Review a program
      - install our networking tool on your phone | Download an app
      - drop your business card in the bowl to win a tablet | Enter a prize drawing
  script: |
    W: Good morning, and welcome to the national convention for {{field.said}}. May I have your name, please?
    M: It's Stefan Novak. Here's the confirmation I printed out.
    W: Thank you. Hmm, that's odd. According to my computer, {{problem.said}}.
    M: Really? My assistant made all the arrangements, so I'm not sure what happened. I hope I won't miss the opening session.
    W: Don't worry, it doesn't begin for another half hour, and I can sort this out in five minutes. While you're waiting, why don't you {{wait.said}}?
    M: All right, I will. Thanks for your help.
  questions:
  - stem: What field does the man most likely work in?
    correct: '{{field.option}}'
    distractorsFrom: field.option
    explanation: Le congrès réunit des **« {{field.said}} »**, donc le secteur « {{field.option}} » et non « {{distractors[0]}} ».
  - stem: According to the woman, what is the man's problem?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse reformule **« {{problem.said}} »**. Elle ne constate pas « {{distractors[0]}} »
  - stem: What will the man probably do next?
    correct: '{{wait.option}}'
    distractorsFrom: wait.option
    explanation: Il accepte la suggestion **« {{wait.said}} »**, soit « {{wait.option}} », pas « {{distractors[0]}} ».
- id: p3-marketing-radio-advertising
  variantCount: 20
  parameters:
    promote:
      columns: [said, option]
      rows:
      - everything in the store will be thirty percent off | A sale
      - we're moving to bigger premises across town | A relocation
      - we'll be open on Sundays from now on | Extended hours
      - we're looking for ten more salespeople | Job openings
      - we're starting to bring purchases to people's homes | A delivery service
    slot:
      columns: [said, option]
      rows:
      - the updates on jams and road closures | The traffic report
      - the forecast for the next few days | The weather report
      - the live baseball games | The sports coverage
      - the hour of jazz and blues | The music program
      - the stock market roundup | The business news
    extra:
      columns: [said, option]
      rows:
      - write the words for you | Prepare a script
      - compose a little tune for your store | Create a jingle
      - put your logo on our home page | Advertise online
      - have you on the air to answer a few questions | Arrange an interview
      - tell you each week how many people heard it | Provide audience figures
  script: |
    M: Advertising department, Radio Meridian. This is Craig.
    W: Hi, I own Fenwick's Home Store, and I'd like to run some ads next month. We want people to know that {{promote.said}}. I've never used radio before, so I could use some advice.
    M: I'd be happy to help. For a business like yours, I'd place the ads during {{slot.said}}. That's when your kind of customer is listening.
    W: That makes sense. Is it very expensive?
    M: Less than you might think. A month costs nine hundred dollars, and for that price we'll also {{extra.said}}.
  questions:
  - stem: What does the woman want to advertise?
    correct: '{{promote.option}}'
    distractorsFrom: promote.option
    explanation: Elle veut annoncer que **« {{promote.said}} »**, soit « {{promote.option}} », et non « {{distractors[0]}} ».
  - stem: During which broadcast does the man suggest advertising?
    correct: '{{slot.option}}'
    distractorsFrom: slot.option
    explanation: Il conseille **« {{slot.said}} »**, c’est-à-dire « {{slot.option}} », pas « {{distractors[0]}} ».
  - stem: What will the station do at no extra cost?
    correct: '{{extra.option}}'
    distractorsFrom: extra.option
    explanation: Le prix inclut **« {{extra.said}} »**, soit « {{extra.option}} ». Il ne promet pas « {{distractors[0]}} ».
- id: p3-marketing-packaging-redesign
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - customers say they need scissors to get into it | It is hard to open.
      - it can't be recycled anywhere | It harms the environment.
      - shoppers keep mistaking it for another brand | It resembles a rival's.
      - it gets crushed on the way to the stores | It is not strong enough.
      - it's too tall for supermarket shelves | It is the wrong size.
    feature:
      columns: [said, option]
      rows:
      - a clear panel so you can see what's inside | A window
      - a strap on top to carry it by | A handle
      - instructions on the back for making cookies | A recipe
      - a voucher for a dollar off the next box | A coupon
      - a maze for children to solve at breakfast | A puzzle
    consult:
      columns: [said, option]
      rows:
      - our lawyers | The legal team
      - the people who run the factory line | The production staff
      - a few dozen ordinary shoppers | Some consumers
      - the chains that stock our products | Some retailers
      - the woman who started this company | The founder
  script: |
    W: As you both know, we have to replace the box for our breakfast cereal, because {{reason.said}}. Ivan, what have you come up with?
    M: Here's a model of the new one. It solves that problem, and I've also added {{feature.said}}.
    M2: Oh, that's clever. I don't think anyone else on the market has that. How soon could we start using it?
    M: In about three months, if it's approved this week.
    W: I like it very much, but a change like this is expensive to undo. Before we commit ourselves, I want to show it to {{consult.said}}.
  questions:
  - stem: What is wrong with the current box?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse résume **« {{reason.said}} »**. Personne ne dit « {{distractors[0]}} »
  - stem: What has Ivan added to the design?
    correct: '{{feature.option}}'
    distractorsFrom: feature.option
    explanation: Il a ajouté **« {{feature.said}} »**, autrement dit « {{feature.option}} », et non « {{distractors[0]}} ».
  - stem: Who does the woman want to consult?
    correct: '{{consult.option}}'
    distractorsFrom: consult.option
    explanation: Elle veut l’avis de **« {{consult.said}} »**, soit « {{consult.option}} », pas « {{distractors[0]}} ».
