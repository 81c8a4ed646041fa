exam: TOEIC
part: '3'
templates:
- id: p3-housing-apartment-viewing
  variantCount: 20
  parameters:
    like:
      columns: [said, option]
      rows:
      - how much sun comes in through these windows | The natural light
      - how many closets and cupboards there are | The storage space
      - how near it is to the subway | The access to transportation
      - how peaceful it is, with no traffic noise | The quiet setting
      - how new the oven and refrigerator are | The modern appliances
    question:
      columns: [said, option]
      rows:
      - Would I be allowed to keep my cat here | A pet policy
      - Is there somewhere to leave my car | Parking
      - Are water and electricity included | Utility costs
      - Could I sign for just six months | The length of a lease
      - Is there somewhere to wash my clothes | Laundry facilities
    urgency:
      columns: [said, option]
      rows:
      - three more people are seeing it this afternoon | Others are interested.
      - the monthly rate goes up on the first | The rent will increase.
      - the owner leaves for Australia on Friday | The landlord is going away.
      - our office is shut all next week | The agency will be closed.
      - checking your references takes ten days | A verification takes time.
  script: |
    M: And this is the living room. The apartment has just been repainted, and it's available from next month. What do you think so far?
    W: It's the best one I've seen this week. I really love {{like.said}}. There's one thing the listing didn't mention, though. {{question.said}}?
    M: I believe so, but let me check and get back to you this evening.
    W: Thanks. If the answer's yes, I'll probably take it. I'd just like a few days to think.
    M: I understand, but I wouldn't wait too long to apply, because {{urgency.said}}.
  questions:
  - stem: What does the woman like about the apartment?
    correct: '{{like.option}}'
    distractorsFrom: like.option
    explanation: Elle adore **« {{like.said}} »**, soit « {{like.option}} ». Elle ne commente pas « {{distractors[0]}} ».
  - stem: What does the woman ask about?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Sa question **« {{question.said}}? »** porte sur « {{question.option}} », et non sur « {{distractors[0]}} ».
  - stem: Why does the man advise the woman to apply soon?
    correct: '{{urgency.option}}'
    distractorsFrom: urgency.option
    explanation: La réponse reformule **« {{urgency.said}} »**. Il n’invoque pas « {{distractors[0]}} »
- id: p3-housing-maintenance-request
  variantCount: 20
  parameters:
    problem:
      columns: [said, option]
      rows:
      - water keeps dripping from the pipe under my sink | A leak
      - the radiators are stone cold | A heating failure
      - none of the outlets in my bedroom work | An electrical fault
      - there are ants all over my kitchen | An insect problem
      - there's a long crack in my window | Damaged glass
    urgent:
      columns: [said, option]
      rows:
      - my parents are coming to stay on Saturday | He is expecting guests.
      - I'm leaving for a month in Chile on Saturday | He is going on a trip.
      - this is the third time I've had to call about it | He has reported it before.
      - I run my business from the apartment | He works from home.
      - it's twice as bad as it was yesterday | The problem is getting worse.
    request:
      columns: [said, option]
      rows:
      - leave your spare key with the doorman | Drop off a key
      - send me a couple of pictures of it | Provide some photographs
      - move your things away from that spot | Clear an area
      - shut your dog in another room | Confine a pet
      - fill in the repair sheet on our website | Complete an online form
  script: |
    W: Oakridge Property Management, this is Sandra.
    M: Hello, this is Neil Farrow in apartment six B. I'm calling because {{problem.said}}.
    W: I'm sorry to hear that, Mr. Farrow. Our maintenance team is very busy at the moment. Would next Tuesday be all right?
    M: I was really hoping for something sooner. You see, {{urgent.said}}.
    W: I understand. Let me look at the schedule again. All right, I can have someone there tomorrow between ten and twelve. Before then, could you {{request.said}}?
    M: Yes, I'll do that. Thank you for fitting me in so quickly.
  questions:
  - stem: What is the man calling about?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: Il décrit **« {{problem.said}} »**, c’est-à-dire « {{problem.option}} », et non « {{distractors[0]}} ».
  - stem: Why does the man want an earlier appointment?
    correct: '{{urgent.option}}'
    distractorsFrom: urgent.option
    explanation: La réponse résume son argument, **« {{urgent.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman ask the man to do?
    correct: '{{request.option}}'
    distractorsFrom: request.option
    explanation: Il doit **« {{request.said}} »**, soit « {{request.option}} », pas « {{distractors[0]}} ».
- id: p3-housing-moving-quote
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - I've been hired by a firm there | She has a new job.
      - I want to live closer to my mother | She wants to be near family.
      - I'm starting a degree at the university there | She is going back to school.
      - I've stopped working and want to live by the sea | She has retired.
      - I'm setting up my own bakery there | She is opening a business.
    item:
      columns: [said, option]
      rows:
      - my grand piano | A musical instrument
      - a marble statue | A sculpture
      - a two-hundred-year-old wardrobe | Some antique furniture
      - a huge glass tank for my fish | An aquarium
      - my treadmill and rowing machine | Some exercise equipment
    saving:
      columns: [said, option]
      rows:
      - put everything in boxes yourself | By doing her own packing
      - go on a Tuesday or Wednesday | By moving midweek
      - let us put another customer's things in the same truck | By sharing a vehicle
      - pay the whole amount when you book | By paying in advance
      - sell or give away whatever you don't need | By taking fewer belongings
  script: |
    W: Hi, I'd like an estimate for a move from Springdale to Port Ellis next month. The reason is that {{reason.said}}.
    M: Well, we'd be glad to get you there. How big is your current home?
    W: It has two bedrooms. Most of it's quite ordinary, but I'm a little nervous about {{item.said}}.
    M: Don't worry, our crews handle things like that all the time. You're looking at about two thousand dollars altogether.
    W: Oh. That's more than I expected. Is there any way to bring it down?
    M: Yes, you could save around three hundred if you {{saving.said}}.
  questions:
  - stem: Why is the woman moving?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse reformule **« {{reason.said}} »**. Rien n’indique « {{distractors[0]}} »
  - stem: What is the woman worried about transporting?
    correct: '{{item.option}}'
    distractorsFrom: item.option
    explanation: Elle s’inquiète pour **« {{item.said}} »**, soit « {{item.option}} », et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: According to the man, how can the woman save money?
    correct: '{{saving.option}}'
    distractorsFrom: saving.option
    explanation: Le prix baisse **« if you {{saving.said}} »**, donc « {{saving.option}} », pas « {{distractors[0]}} ».
- id: p3-housing-office-listings
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - we've gone from six people to twenty | His staff has grown.
      - our building is being knocked down | His building will be demolished.
      - our landlord wants forty percent more | His rent is going up.
      - our clients say we're too far from downtown | His location is inconvenient.
      - the nightclub downstairs rehearses all afternoon | His workplace is noisy.
    listing:
      columns: [said, option]
      rows:
      - it has to come with desks and chairs | Ash Street
      - my staff need somewhere to cook their lunch | Bell Avenue
      - we need somewhere safe for our cars | Canal Road
      - we have to be able to get in at any hour | Dock Lane
      - we need to be at street level | Elm Square
    bring:
      columns: [said, option]
      rows:
      - the person you own the firm with | His business partner
      - your accounts for the last two years | Financial records
      - a letter from your current landlord | A reference
      - something to measure the rooms with | A tape measure
      - your passport or driver's license | Identification
  passage: |
    | Address | Feature |
    | --- | --- |
    | Ash Street | Fully furnished |
    | Bell Avenue | Private kitchen |
    | Canal Road | Secure garage |
    | Dock Lane | 24-hour access |
    | Elm Square | Ground floor |
  script: |
    W: Please sit down, Mr. Iqbal. I understand you're looking for new office space.
    M: That's right. We need to move by the summer, because {{reason.said}}.
    W: Well, I have five properties in your price range, and I've listed the main advantage of each one here. Is there anything you can't do without?
    M: Yes, {{listing.said}}. I can be flexible about everything else.
    W: Then I know which one to show you. Are you free tomorrow at ten? And it would be a good idea to bring {{bring.said}}.
    M: Ten is fine. I'll meet you outside the building.
  questions:
  - stem: Why does the man need a new office?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse résume **« {{reason.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: Look at the graphic. Which property will the man visit?
    correct: '{{listing.option}}'
    distractorsFrom: listing.option
    explanation: Son exigence, **« {{listing.said}} »**, correspond à {{listing.option}} dans le tableau. {{distractors[0]}} a un autre avantage.
    difficulty: 3
  - stem: What is the man advised to bring?
    correct: '{{bring.option}}'
    distractorsFrom: bring.option
    explanation: Elle cite **« {{bring.said}} »**, soit « {{bring.option}} », et non « {{distractors[0]}} ».
- id: p3-housing-kitchen-remodel
  variantCount: 20
  parameters:
    discovery:
      columns: [said, option]
      rows:
      - the pipes are almost rusted through | The plumbing is worn out.
      - the cables behind the wall aren't safe | The wiring is dangerous.
      - the boards under the tiles have gone soft | The floor is rotten.
      - the room is ten centimeters shorter than on the plan | A measurement is wrong.
      - the new cupboards came in the wrong shade | Some cabinets are the wrong color.
    concern:
      columns: [said, option]
      rows:
      - I'm having twenty people over for my birthday on the thirtieth | She is hosting a party.
      - the house goes on the market on the thirtieth | She is selling her home.
      - my tenants are moving in on the thirtieth | She is renting out the house.
      - a magazine is coming to take pictures on the thirtieth | She has a photo shoot.
      - I start giving cooking lessons here on the thirtieth | She is teaching a class.
    remedy:
      columns: [said, option]
      rows:
      - bring in two more people from another job | Add some workers
      - come in on Saturday and Sunday | Work on the weekend
      - get here at six every morning instead of eight | Start earlier each day
      - leave the painting for a later date | Postpone a task
      - use a ready-made counter instead of a custom one | Substitute a product
  script: |
    M: Mrs. Calloway, could you come and look at something? We've been working on the kitchen all morning, and we've found that {{discovery.said}}.
    W: Oh, dear. I suppose that has to be dealt with before you go any further. How much time will it add?
    M: Normally, I'd say about a week.
    W: A week! But {{concern.said}}. I can't possibly change that now.
    M: I remember. If we {{remedy.said}}, I think we can still be out of your way in time.
    W: Then please do. And let me know as soon as you can if it affects the price.
  questions:
  - stem: What has the man discovered?
    correct: '{{discovery.option}}'
    distractorsFrom: discovery.option
    explanation: La réponse reformule son constat, **« {{discovery.said}} »**. Il ne signale pas « {{distractors[0]}} »
  - stem: Why is the woman concerned about a delay?
    correct: '{{concern.option}}'
    distractorsFrom: concern.option
    explanation: Son échéance, **« {{concern.said}} »**, est résumée par la réponse. Rien n’indique « {{distractors[0]}} »
  - stem: What does the man offer to do?
    correct: '{{remedy.option}}'
    distractorsFrom: remedy.option
    explanation: Pour tenir le délai, il propose **« {{remedy.said}} »**, soit « {{remedy.option}} », et non « {{distractors[0]}} ».
- id: p3-housing-new-neighbor
  variantCount: 20
  parameters:
    job:
      columns: [said, option]
      rows:
      - I treat sick animals at the clinic on Grove Street | A veterinarian
      - I run the kitchen at the Harbor Grill | A chef
      - I play the cello in the city orchestra | A musician
      - I serve passengers on long-distance planes | A flight attendant
      - I draw up plans for houses and schools | An architect
    question:
      columns: [said, option]
      rows:
      - where I should put bottles and old newspapers | Recycling
      - where packages are left when I'm out | Deliveries
      - where I can lock up my bike | Bicycle storage
      - where my friends can leave their cars | Visitor parking
      - where I can wash and dry my clothes | Laundry facilities
    invite:
      columns: [said, option]
      rows:
      - we're grilling burgers in the courtyard | A barbecue
      - we're getting together to vote on the building's budget | A residents' meeting
      - we're watching an old comedy up on the roof | A film screening
      - we're picking up litter along the river | A cleanup project
      - we're all selling things we no longer need | A yard sale
  script: |
    M: Hello, you must be our new neighbor. I'm Walter, from across the hall. How are you settling in?
    W: Nice to meet you. I'm Priya. I'm still living out of boxes, I'm afraid. {{job.said}}, so I don't get much free time. Actually, could you tell me {{question.said}}?
    M: That's all down in the basement. Take the elevator, and turn left when you get out.
    W: Thanks, I'd never have found it.
    M: By the way, on Sunday {{invite.said}}. You should come. It's a good way to get to know everyone.
    W: I'd love to, if I'm not working.
  questions:
  - stem: What is the woman's occupation?
    correct: '{{job.option}}'
    distractorsFrom: job.option
    explanation: Elle dit **« {{job.said}} »**, le travail de « {{job.option}} » et non de « {{distractors[0]}} ».
    difficulty: 1
  - stem: What does the woman ask about?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Elle cherche **« {{question.said}} »**. Le sujet est donc « {{question.option}} », pas « {{distractors[0]}} ».
  - stem: What does the man invite the woman to?
    correct: '{{invite.option}}'
    distractorsFrom: invite.option
    explanation: Dimanche, **« {{invite.said}} »**, soit « {{invite.option}} ». Il n’annonce pas « {{distractors[0]}} ».
- id: p3-housing-selling-advice
  variantCount: 20
  parameters:
    asset:
      columns: [said, option]
      rows:
      - you're two streets from the best elementary school in town | A nearby school
      - you can see the mountains from every room | The scenery
      - your lot is twice the size of the others | The large grounds
      - it was built in eighteen ninety and has all its original details | The historic character
      - your solar panels cover the whole electric bill | The low energy costs
    improvement:
      columns: [said, option]
      rows:
      - give the hallway a fresh coat of white | Painting some walls
      - put half of these chairs and tables in storage | Removing some furniture
      - have the hedges and bushes cut back | Trimming some plants
      - have the carpets shampooed | Cleaning the flooring
      - put brighter bulbs in all the lamps | Improving the lighting
    meaning:
      columns: [said, option]
      rows:
      - I'm afraid it could take a year to find a buyer | To ease a worry about a long wait
      - I'm afraid nobody will pay what we're asking | To ease a worry about the price
      - I'm afraid nobody buys houses in winter | To ease a worry about the season
      - I'm afraid buyers will be put off by the railway line | To ease a worry about nearby trains
      - I'm afraid nobody wants a house without a garage | To ease a worry about parking
  script: |
    W: Thanks for showing me around, Mr. Lowell. I'd be delighted to sell this house for you. What will attract people most is that {{asset.said}}.
    M: That's why we chose it ourselves. Should we do anything before you take the photos?
    W: I'd just {{improvement.said}}. It makes a better first impression.
    M: All right. To be honest, I'm rather nervous about all this. {{meaning.said}}.
    W: Well, I sold the one next door last week. The owners had exactly the same fear, and it all went perfectly.
    M: Really? That makes me feel much better.
  questions:
  - stem: According to the woman, what will appeal to buyers?
    correct: '{{asset.option}}'
    distractorsFrom: asset.option
    explanation: L’atout **« {{asset.said}} »** se résume par « {{asset.option}} ». Elle ne cite pas « {{distractors[0]}} ».
  - stem: What does the woman recommend?
    correct: '{{improvement.option}}'
    distractorsFrom: improvement.option
    explanation: Elle conseille **« {{improvement.said}} »**, soit « {{improvement.option}} », et non « {{distractors[0]}} ».
  - stem: Why does the woman say, "I sold the one next door last week"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Elle répond à la crainte **« {{meaning.said}} »**. « {{distractors[0]}} » répondrait à une inquiétude qu’il n’exprime pas.
    difficulty: 3
- id: p3-housing-lobby-renovation
  variantCount: 20
  parameters:
    work:
      columns: [said, option]
      rows:
      - putting in two new elevators | Replacing the lifts
      - building a ramp for wheelchairs | Improving accessibility
      - fitting cameras and card readers | Upgrading security
      - laying marble where the carpet is now | Installing new flooring
      - turning the empty corner into a coffee bar | Adding a café
    worry:
      columns: [said, option]
      rows:
      - my staff are on the phone all day and need to hear | Noise
      - the dirt in the air could get into our instruments | Dust
      - our customers might think we've shut down | Lost business
      - the contractors' vans will take all our spaces | Parking
      - you'll pass the cost on to us tenants | Higher rent
    promise:
      columns: [said, option]
      rows:
      - send you a progress report every Friday | Provide weekly updates
      - give you the site manager's direct number | Share contact information
      - get all the tenants together to talk it over | Hold a meeting
      - pass your comments on to the building's owner | Forward some feedback
      - drop off a copy of the drawings | Deliver some plans
  script: |
    W: Excuse me, you're the building manager, aren't you? I run the company on the second floor. I saw a notice about some work in the lobby.
    M: Yes, starting on the third, we're {{work.said}}. It should take about five weeks.
    W: Five weeks? I'm sure it'll be an improvement, but I'm concerned because {{worry.said}}.
    M: I understand, and you're not the first to mention it. We'll do all we can to keep that from being a problem. For a start, I'll {{promise.said}}.
    W: I'd appreciate that. I just don't want any surprises.
  questions:
  - stem: What will the work in the lobby involve?
    correct: '{{work.option}}'
    distractorsFrom: work.option
    explanation: Les travaux, **« {{work.said}} »**, reviennent à « {{work.option}} », et non à « {{distractors[0]}} ».
  - stem: What is the woman concerned about?
    correct: '{{worry.option}}'
    distractorsFrom: worry.option
    explanation: De **« {{worry.said}} »**, tu déduis sa crainte, « {{worry.option}} ». Elle ne parle pas de « {{distractors[0]}} ».
  - stem: What does the man promise to do?
    correct: '{{promise.option}}'
    distractorsFrom: promise.option
    explanation: Il s’engage à **« {{promise.said}} »**, soit « {{promise.option}} », pas « {{distractors[0]}} ».
- id: p3-housing-energy-bill
  variantCount: 20
  parameters:
    cause:
      columns: [said, option]
      rows:
      - we guessed your usage because nobody could read the meter | It was based on an estimate.
      - your first-year discount ran out in March | A promotion has ended.
      - it includes what you still owed from last time | It has an unpaid balance.
      - it's for three months instead of the usual two | It covers a longer period.
      - it includes the cost of connecting your new garage | It has an installation fee.
    advice:
      columns: [said, option]
      rows:
      - run your dishwasher at night, when power is cheaper | Using off-peak hours
      - turn the thermostat down by one degree | Lowering the temperature
      - have one of our advisers look around your house | Getting a home assessment
      - unplug things when you aren't using them | Disconnecting devices
      - seal the gaps around your doors and windows | Blocking drafts
    change:
      columns: [said, option]
      rows:
      - stop getting my statements in the mail | Switch to paperless billing
      - have the money taken from my bank each month | Set up automatic payments
      - put my wife's name on it as well | Add an account holder
      - give you my new mobile number | Update his contact details
      - get my power from wind farms only | Choose renewable energy
  script: |
    W: Northfield Energy, customer service. How may I help you?
    M: Hello. I've just opened my electricity bill, and it's sixty dollars higher than usual. I think there must be a mistake.
    W: Let me look. No, the reason is that {{cause.said}}. It's explained on page two, but it's easy to miss.
    M: Oh, I see. Well, is there anything I can do to spend less in the future?
    W: Many customers find it helps to {{advice.said}}.
    M: I'll try that. And while you have my account open, I'd like to {{change.said}}.
  questions:
  - stem: Why is the man's bill higher than usual?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La réponse reformule **« {{cause.said}} »**. La conseillère ne dit pas « {{distractors[0]}} »
  - stem: What does the woman recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Son conseil, **« {{advice.said}} »**, revient à « {{advice.option}} » et non à « {{distractors[0]}} ».
  - stem: What does the man want to do?
    correct: '{{change.option}}'
    distractorsFrom: change.option
    explanation: Il souhaite **« {{change.said}} »**, soit « {{change.option}} », pas « {{distractors[0]}} ».
- id: p3-housing-garden-design
  variantCount: 20
  parameters:
    wish:
      columns: [said, option]
      rows:
      - somewhere to have dinner with friends | An area for entertaining
      - somewhere safe for the kids to run around | A play area
      - somewhere to grow our own beans and tomatoes | A vegetable plot
      - something tall, so the neighbors can't see in | More privacy
      - a pond with a little fountain | A water feature
    constraint:
      columns: [said, option]
      rows:
      - this side of the house hardly gets any sun | It is very shady.
      - the ground drops away quite sharply | It is on a slope.
      - rainwater just sits here in puddles | It drains poorly.
      - the gate is too narrow for our machines | It is difficult to access.
      - the soil is full of large stones | It is rocky.
    next:
      columns: [said, option]
      rows:
      - find out exactly how long and wide it is | Take measurements
      - let you see pictures of other yards I've done | Show his previous work
      - put a bit of earth in a bag for testing | Collect a sample
      - do a quick drawing of what I have in mind | Make a sketch
      - give you a rough idea of the price | Provide an estimate
  script: |
    M: Good morning. I'm Joel, from Evergreen Landscaping. So this is the backyard you'd like us to redo?
    W: Yes. My husband and I haven't touched it since we moved in. What we'd like most is {{wish.said}}.
    M2: And we don't want anything that takes a lot of looking after, since we both work full-time.
    M: That should be possible. The only difficulty I can see is that {{constraint.said}}, but there are ways around that.
    W: That's good to hear. So where do we begin?
    M: If you can spare ten minutes, I'll {{next.said}} right now.
  questions:
  - stem: What does the woman want in her yard?
    correct: '{{wish.option}}'
    distractorsFrom: wish.option
    explanation: Elle rêve de **« {{wish.said}} »**, soit « {{wish.option}} », et non de « {{distractors[0]}} ».
  - stem: What does Joel say about the yard?
    correct: '{{constraint.option}}'
    distractorsFrom: constraint.option
    explanation: La seule difficulté, **« {{constraint.said}} »**, est résumée par la réponse. Il ne dit pas « {{distractors[0]}} »
  - stem: What will Joel do next?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Il va tout de suite **« {{next.said}} »**, donc « {{next.option}} », pas « {{distractors[0]}} ».
