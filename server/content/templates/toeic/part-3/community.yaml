exam: TOEIC
part: '3'
templates:
- id: p3-community-library-card
  variantCount: 20
  parameters:
    project:
      columns: [said, option]
      rows:
      - finding out who my great-grandparents were | Researching his family history
      - getting ready for my accounting finals | Studying for an exam
      - working on my first detective story | Writing a novel
      - looking for a new position in sales | Searching for a job
      - making plans to open my own café | Starting a business
    proof:
      columns: [said, option]
      rows:
      - a bill or letter that shows where you live | Proof of address
      - ten dollars for the year | A membership fee
      - a small picture of yourself | A photograph
      - your name written at the bottom of these rules | A signature
      - a number where we can reach you | A telephone number
    service:
      columns: [said, option]
      rows:
      - book a quiet space all to yourself | Reserve a study room
      - have titles sent over from other towns | Request items from other libraries
      - take one of our laptops home | Borrow a computer
      - read magazines on your phone from anywhere | Access digital publications
      - run off fifty pages a month at no cost | Print for free
  script: |
    M: Hello, I'd like to get a library card, please. I'm {{project.said}}, so I expect I'll be spending a lot of time here.
    W: Wonderful. It only takes a couple of minutes. I see you've filled in the form, so all I need now is {{proof.said}}.
    M: Sure, no problem. How many books can I take out at once?
    W: Up to twelve, for three weeks at a time. And a lot of people don't realize this, but as a member you can also {{service.said}}.
    M: I had no idea. That's going to be very useful. I should have joined years ago.
  questions:
  - stem: What is the man currently doing?
    correct: '{{project.option}}'
    distractorsFrom: project.option
    explanation: Il dit **« I'm {{project.said}} »**, soit « {{project.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman ask for?
    correct: '{{proof.option}}'
    distractorsFrom: proof.option
    explanation: Il ne manque que **« {{proof.said}} »**, c’est-à-dire « {{proof.option}} », pas « {{distractors[0]}} ».
  - stem: According to the woman, what can members do?
    correct: '{{service.option}}'
    distractorsFrom: service.option
    explanation: Les inscrits peuvent **« {{service.said}} »**, soit « {{service.option}} ». Elle ne cite pas « {{distractors[0]}} ».
- id: p3-community-theater-seats
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - my niece is playing the lead | A relative is performing.
      - the critic in the Courier called it a masterpiece | It got a good review.
      - I loved the novel it's based on | She enjoyed the book.
      - the story takes place in the village where I grew up | It is set in her hometown.
      - I'm going to be teaching it to my students | She will use it in a class.
    section:
      columns: [said, option]
      rows:
      - the front rows | $75
      - the middle rows | $60
      - the back rows | $45
      - the balcony | $30
      - one of the side boxes | $90
    warning:
      columns: [said, option]
      rows:
      - nobody is let in once the curtain goes up | Latecomers are not admitted.
      - the play runs for two hours without a break | There is no intermission.
      - we can't give your money back if your plans change | Tickets are nonrefundable.
      - our garage is shut for repairs | Parking is unavailable.
      - you can't take any pictures inside | Photography is prohibited.
  passage: |
    | Section | Ticket price |
    | --- | --- |
    | Side boxes | $90 |
    | Front rows | $75 |
    | Middle rows | $60 |
    | Back rows | $45 |
    | Balcony | $30 |
  script: |
    W: Hello. Do you have anything left for Saturday's performance of The Glass Orchard? I really want to see it, because {{reason.said}}.
    M: You're just in time. We have a few single seats in every section. The prices are on this chart.
    W: It's only for me, so that's fine. Let me think. I sat in {{section.said}} last time, and I could see perfectly well. I'll do the same again.
    M: Very good. I'll print your ticket now. Just so you know, {{warning.said}}.
    W: Thanks for the warning. I'll keep that in mind. Can I pay by card?
  questions:
  - stem: Why does the woman want to see the play?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse reformule **« {{reason.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: Look at the graphic. How much will the woman pay?
    correct: '{{section.option}}'
    distractorsFrom: section.option
    explanation: Elle reprend une place dans **« {{section.said}} »**, à {{section.option}} selon le tableau. {{distractors[0]}} est le tarif d’une autre zone.
  - stem: What does the man tell the woman?
    correct: '{{warning.option}}'
    distractorsFrom: warning.option
    explanation: Son avertissement, **« {{warning.said}} »**, est résumé par la réponse. Il ne dit pas « {{distractors[0]}} »
- id: p3-community-museum-exhibit
  variantCount: 20
  parameters:
    theme:
      columns: [said, option]
      rows:
      - gowns and hats from the nineteen twenties | Historical clothing
      - old charts drawn by sailors and explorers | Antique maps
      - dinosaur bones found in the desert | Fossils
      - clay bowls and vases from Mexico | Pottery
      - rockets and astronauts' equipment | Space travel
    problem:
      columns: [said, option]
      rows:
      - two of the crates are being held at the border | Some items are delayed.
      - the air in the gallery is much too damp | A room is too humid.
      - the cards on the walls have the wrong dates | Some labels are inaccurate.
      - the glass cabinets we ordered are too short | Some cases are too small.
      - the bank that was funding it has pulled out | A sponsor has withdrawn.
    opening:
      columns: [said, option]
      rows:
      - a professor is giving a talk on the collection | A lecture
      - a string quartet is playing in the main hall | A concert
      - we're serving a five-course meal | A formal dinner
      - we're showing a documentary about the collection | A film screening
      - guests will be bidding on donated prizes | An auction
  script: |
    M: Only ten days to go until the new exhibition opens. I think people are going to love seeing all those {{theme.said}}.
    W: So do I, but I've just come from a meeting with the curator, and there's a complication. Apparently, {{problem.said}}.
    M: Oh, no. Does she think we'll have to change the date?
    W: She's fairly confident that she can sort it out in time. I certainly hope so, because on the first evening {{opening.said}}, and two hundred members have said they're coming.
    M: Then let's go and ask her what we can do to help.
  questions:
  - stem: What is the subject of the exhibition?
    correct: '{{theme.option}}'
    distractorsFrom: theme.option
    explanation: On y verra des **« {{theme.said}} »**, donc « {{theme.option}} » et non « {{distractors[0]}} ».
  - stem: What problem does the woman mention?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse résume **« {{problem.said}} »**. Elle ne signale pas « {{distractors[0]}} »
  - stem: What is planned for the first evening?
    correct: '{{opening.option}}'
    distractorsFrom: opening.option
    explanation: Ce soir-là, **« {{opening.said}} »**, soit « {{opening.option}} », pas « {{distractors[0]}} ».
- id: p3-community-festival-volunteers
  variantCount: 20
  parameters:
    cause:
      columns: [said, option]
      rows:
      - new swings and slides for the park | A playground
      - the home for stray dogs and cats | An animal shelter
      - helping local teenagers pay for college | A scholarship fund
      - repairing the old clock tower | A historic building
      - free hot dinners for the elderly | A meal program
    task:
      columns: [said, option]
      rows:
      - show drivers where to leave their cars | Direct parking
      - take people's money at the gate | Sell tickets
      - help put up the tents and tables | Set up equipment
      - announce each band over the microphone | Introduce performers
      - go around with bags picking up litter | Collect trash
    limit:
      columns: [said, option]
      rows:
      - I have to be gone by two | He must leave early.
      - I'll have my six-year-old with me | He is bringing a child.
      - I'll need someone to drive me there | He has no transportation.
      - I've never done anything like this before | He lacks experience.
      - I won't know for sure until Thursday | He cannot confirm yet.
  script: |
    M: Hi, we saw your poster asking for volunteers for the summer festival. Do you still need people?
    W: We certainly do! It's this Saturday, and all the money we raise is going toward {{cause.said}}.
    M2: That's a great cause. What would you like us to do?
    W: Let me check my list. What I need most is two people to {{task.said}}.
    M: That's fine with me. How about you, Leo?
    M2: I'm happy to help, but I should mention that {{limit.said}}.
    W: That's no problem at all. Just write your names here, and take a T-shirt each from that box.
  questions:
  - stem: What will the festival raise money for?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: Les fonds iront à **« {{cause.said}} »**, soit « {{cause.option}} », et non à « {{distractors[0]}} ».
  - stem: What are the men asked to do at the festival?
    correct: '{{task.option}}'
    distractorsFrom: task.option
    explanation: Il faut deux personnes pour **« {{task.said}} »**, donc « {{task.option}} », pas « {{distractors[0]}} ».
  - stem: What does Leo say about himself?
    correct: '{{limit.option}}'
    distractorsFrom: limit.option
    explanation: La réponse reformule sa réserve, **« {{limit.said}} »**. Il ne dit pas « {{distractors[0]}} »
- id: p3-community-mayor-interview
  variantCount: 20
  parameters:
    project:
      columns: [said, option]
      rows:
      - twenty miles of paths just for cyclists | Bicycle lanes
      - a streetcar line from the port to the university | A public transit route
      - five hundred apartments with low rents | Affordable housing
      - lawns and woodland where the old factory stood | A public park
      - a new crossing over the river | A bridge
    funding:
      columns: [said, option]
      rows:
      - the national government is covering the whole cost | With a federal grant
      - visitors will pay two dollars more per hotel night | With a tourist tax
      - several local firms are giving us the money | With corporate donations
      - we're selling some land the city doesn't use | With a property sale
      - we're borrowing the money over thirty years | With a long-term loan
    invite:
      columns: [said, option]
      rows:
      - come to the town hall on Tuesday and speak up | Attend a public meeting
      - answer the ten questions on our website | Complete a survey
      - send in ideas for what to call it | Suggest a name
      - go and see the miniature version in the library | View a model
      - sign up for our monthly e-mail about it | Subscribe to a newsletter
  script: |
    M: I'm here with Mayor Teresa Lund, who made a big announcement this morning. Mayor, tell our listeners what the city is planning.
    W: Thanks, Doug. Over the next three years, we're going to create {{project.said}}. Residents have been asking for this for a long time.
    M: It sounds expensive. Will people see their local taxes go up?
    W: No, they won't. That's because {{funding.said}}.
    M: That will come as a relief. And how can people get involved?
    W: I'd encourage everyone to {{invite.said}}. This project belongs to the whole community, and we want to get it right.
  questions:
  - stem: What is the city planning to create?
    correct: '{{project.option}}'
    distractorsFrom: project.option
    explanation: La maire annonce **« {{project.said}} »**, soit « {{project.option}} », et non « {{distractors[0]}} ».
  - stem: How will the project be paid for?
    correct: '{{funding.option}}'
    distractorsFrom: funding.option
    explanation: Elle précise **« {{funding.said}} »**, donc « {{funding.option}} », pas « {{distractors[0]}} ».
  - stem: What does the woman encourage listeners to do?
    correct: '{{invite.option}}'
    distractorsFrom: invite.option
    explanation: Elle invite à **« {{invite.said}} »**, c’est-à-dire « {{invite.option}} ». Elle ne propose pas « {{distractors[0]}} ».
- id: p3-community-evening-course
  variantCount: 20
  parameters:
    course:
      columns: [said, option]
      rows:
      - taking better pictures | Photography
      - making your own shelves and stools | Woodworking
      - making your own skirts and shirts | Sewing
      - writing your own computer programs | Coding
      - preparing Thai and Indian dishes | Cooking
    issue:
      columns: [said, option]
      rows:
      - the last place was taken this morning | It is full.
      - we called it off because only two people enrolled | It was canceled.
      - it's meant for people with several years of practice | It is for advanced learners.
      - the group has already had four lessons | It has already begun.
      - it's only open to people under eighteen | It has an age limit.
    alternative:
      columns: [said, option]
      rows:
      - follow a similar course from home, by video | Studying online
      - have the teacher give you one-on-one sessions | Taking private lessons
      - join the new adult beginners' group in January | Waiting for a later term
      - try the college over in Milton | Contacting another school
      - come to our one-day introduction this Saturday | Attending a weekend workshop
  script: |
    W: Westbrook Community Center, good afternoon.
    M: Hello. A friend told me that you have a Wednesday evening course on {{course.said}}. I'm a complete beginner, but I've been wanting to learn ever since I turned forty. Could I sign up?
    W: Let me check. Oh, I'm sorry, but {{issue.said}}.
    M: That's disappointing. I'd finally managed to keep my Wednesdays free. Is there anything else you can suggest?
    W: Well, you could {{alternative.said}}. Several people have done that, and they were very pleased.
    M: That might work. Could you send me the details? I'll give you my e-mail address.
  questions:
  - stem: What does the man want to learn?
    correct: '{{course.option}}'
    distractorsFrom: course.option
    explanation: Le cours porte sur **« {{course.said}} »**, donc « {{course.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why is the man unable to join the course?
    correct: '{{issue.option}}'
    distractorsFrom: issue.option
    explanation: La réponse résume l’obstacle, **« {{issue.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the woman suggest?
    correct: '{{alternative.option}}'
    distractorsFrom: alternative.option
    explanation: Elle propose **« {{alternative.said}} »**, soit « {{alternative.option}} », pas « {{distractors[0]}} ».
- id: p3-community-lost-property
  variantCount: 20
  parameters:
    item:
      columns: [said, option]
      rows:
      - my gray wool scarf | A piece of clothing
      - my tablet computer | An electronic device
      - a folder of signed contracts | Some documents
      - my silver bracelet | A piece of jewelry
      - my brand-new flute | A musical instrument
    distraction:
      columns: [said, option]
      rows:
      - I'd dozed off and woke up just at my stop | She had fallen asleep.
      - I was busy talking to my boss on my mobile | She was on the phone.
      - I was helping a man get his stroller down the steps | She was assisting a passenger.
      - I had my arms full of groceries | She was carrying shopping bags.
      - I was lost in the last chapter of a thriller | She was reading a book.
    question:
      columns: [said, option]
      rows:
      - which line you were on | A route number
      - roughly when you got off | A time of day
      - whether you were at the front or the back | A seat location
      - what the person at the wheel looked like | A description of the driver
      - where you got on | A boarding point
  script: |
    M: City Transit, lost property office. How can I help?
    W: Hello. I think I left {{item.said}} on one of your buses yesterday. I'm usually so careful, but {{distraction.said}}, and I didn't notice until I got home.
    M: It happens all the time, and most things do get handed in. Yesterday's items are still being sorted, though, so it may take me a while to find it. It would help if you could tell me {{question.said}}.
    W: Let me think for a second. I don't normally take the bus, you see. My car's being repaired this week.
  questions:
  - stem: What did the woman lose?
    correct: '{{item.option}}'
    distractorsFrom: item.option
    explanation: Elle a oublié **« {{item.said}} »**, soit « {{item.option}} », et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why did the woman forget her property?
    correct: '{{distraction.option}}'
    distractorsFrom: distraction.option
    explanation: La réponse reformule **« {{distraction.said}} »**. Elle ne raconte pas « {{distractors[0]}} »
  - stem: What information does the man ask for?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Il veut savoir **« {{question.said}} »**, c’est-à-dire « {{question.option}} », pas « {{distractors[0]}} ».
- id: p3-community-market-permit
  variantCount: 20
  parameters:
    goods:
      columns: [said, option]
      rows:
      - the mugs and vases I make | Ceramics
      - the cheese and yogurt from my farm | Dairy products
      - the muffins and pies I make | Baked goods
      - my collection of secondhand novels | Used books
      - the belts and wallets I make | Leather goods
    meaning:
      columns: [said, option]
      rows:
      - I was hoping to start this weekend | To show that a starting date is unrealistic
      - I was hoping for a spot right by the fountain | To show that a location is in high demand
      - I was hoping to get a double-sized stall | To show that larger spaces are scarce
      - I was hoping to get a stall with electricity | To show that power outlets are limited
      - I was hoping to use one of the city's tents | To show that no shelter can be borrowed
    rule:
      columns: [said, option]
      rows:
      - show clearly what each item costs | Display their prices
      - take all their garbage away with them | Remove their waste
      - be ready for customers by seven | Set up early
      - let people pay by card | Accept electronic payments
      - use paper bags rather than plastic | Avoid certain packaging
  script: |
    M: Good morning. Is this where I apply for a stall at the Saturday market? I'd like to sell {{goods.said}}.
    W: Yes, it is. Here's the application form. The permit costs eighty dollars for the season. Did you have anything particular in mind?
    M: Well, {{meaning.said}}.
    W: There are thirty people ahead of you for that.
    M: Oh, I see. I didn't realize the market was so popular. I'll take whatever you can give me, then.
    W: I'll do my best. Please read the regulations on the back, too. The main one is that all sellers have to {{rule.said}}.
  questions:
  - stem: What does the man want to sell?
    correct: '{{goods.option}}'
    distractorsFrom: goods.option
    explanation: Il veut vendre **« {{goods.said}} »**, donc « {{goods.option}} » et non « {{distractors[0]}} ».
  - stem: Why does the woman say, "There are thirty people ahead of you for that"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: C’est un refus indirect du souhait **« {{meaning.said}} »**. « {{distractors[0]}} » répondrait à une autre demande.
    difficulty: 3
  - stem: What are all sellers required to do?
    correct: '{{rule.option}}'
    distractorsFrom: rule.option
    explanation: La règle **« {{rule.said}} »** équivaut à « {{rule.option}} ». Elle n’impose pas « {{distractors[0]}} ».
- id: p3-community-carpool
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - they've stopped running the bus I used to take | A route was discontinued.
      - my car needs a whole new engine | His vehicle has broken down.
      - my monthly train pass has doubled in price | A fare has increased.
      - I've hurt my ankle and can't cycle | He has an injury.
      - I've just bought a house much farther out | He has moved.
    meet:
      columns: [said, option]
      rows:
      - where I drop my son off for his classes | At a school
      - where I get my morning espresso | At a coffee shop
      - where I work out before breakfast | At a gym
      - where I usually fill up the tank | At a gas station
      - where I walk my dog, by the duck pond | At a park
    thanks:
      columns: [said, option]
      rows:
      - pay for half of the fuel | Share a cost
      - treat you to lunch every Friday | Buy some meals
      - take the late shift for you now and then | Cover some work hours
      - help you with your Spanish on the way | Give language practice
      - clean the car for you once a month | Wash a vehicle
  script: |
    M: Hannah, you drive in from the north side of town, don't you? I'm looking for a new way to get to work, because {{reason.said}}.
    W: I do, and you're welcome to ride with me. I'd enjoy the company. Do you know the place on Kingsley Road {{meet.said}}?
    M: Yes, I can get there in five minutes.
    W: Then let's meet there at a quarter to eight, starting tomorrow.
    M: That's really kind of you. In return, you must let me {{thanks.said}}.
    W: You don't have to, but I won't say no. Just try not to be late!
  questions:
  - stem: Why does the man need a new way to get to work?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse reformule **« {{reason.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: Where will the speakers meet tomorrow?
    correct: '{{meet.option}}'
    distractorsFrom: meet.option
    explanation: Le lieu est décrit par **« {{meet.said}} »**, donc « {{meet.option}} » et non « {{distractors[0]}} ».
  - stem: What does the man offer to do?
    correct: '{{thanks.option}}'
    distractorsFrom: thanks.option
    explanation: En échange, il veut **« {{thanks.said}} »**, soit « {{thanks.option}} », pas « {{distractors[0]}} ».
- id: p3-community-newspaper-story
  variantCount: 20
  parameters:
    story:
      columns: [said, option]
      rows:
      - the race to become our next mayor | A local election
      - the shoe plant shutting its gates for good | A factory closure
      - our girls' team winning the state final | A sports victory
      - the bus drivers refusing to work | A transit strike
      - the chemicals found in the river | Water pollution
    lack:
      columns: [said, option]
      rows:
      - there's nothing from anyone who actually lives here | Quotations from residents
      - there isn't a single image to go with it | Some photographs
      - there are no numbers to back up what you say | Supporting statistics
      - it doesn't explain what led up to all this | Background information
      - the title wouldn't make anyone want to read it | A stronger headline
    reward:
      columns: [said, option]
      rows:
      - it'll be the first thing readers see tomorrow | It will be on the front page.
      - I'll put it forward for the regional press prize | It will be entered in a contest.
      - we'll make it the first of five weekly pieces | It will begin a series.
      - we'll talk about it on our audio show | It will be discussed on a podcast.
      - our sister papers across the country will run it too | It will be published nationally.
  script: |
    W: Marco, have you got a minute? I've just read your article on {{story.said}}. It's the best thing you've written since you joined the paper.
    M: Thank you! I've been working on it all week. So is it ready to go?
    W: Almost. The one weakness is that {{lack.said}}. Do you think you could fix that by six o'clock?
    M: It'll be tight, but I can if someone else covers this afternoon's press conference for me.
    W: I'll send Julia. It's worth the effort, because if you get it right, {{reward.said}}.
  questions:
  - stem: What is the man's article about?
    correct: '{{story.option}}'
    distractorsFrom: story.option
    explanation: L’article traite de **« {{story.said}} »**, soit « {{story.option}} », et non de « {{distractors[0]}} ».
  - stem: According to the woman, what does the article need?
    correct: '{{lack.option}}'
    distractorsFrom: lack.option
    explanation: Le reproche **« {{lack.said}} »** montre qu’il faut « {{lack.option}} ». Elle ne réclame pas « {{distractors[0]}} ».
  - stem: What does the woman say will happen if the article is improved?
    correct: '{{reward.option}}'
    distractorsFrom: reward.option
    explanation: La réponse reformule sa promesse, **« {{reward.said}} »**. Elle n’annonce pas « {{distractors[0]}} »
