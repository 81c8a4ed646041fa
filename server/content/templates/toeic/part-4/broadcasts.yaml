exam: TOEIC
part: '4'
templates:
  - id: p4-traffic-report
    variantCount: 20
    intro: traffic report
    parameters:
      cause:
        columns: [said, option]
        rows:
          - crews are laying fresh asphalt in two of the lanes | Road construction
          - a truck has broken down in the middle lane | A stalled vehicle
          - last night's wind brought a large oak down across the road | A fallen tree
          - thousands of fans are heading to the baseball stadium | A sporting event
          - the river has spilled over onto the roadway | Flooding
      advice:
        columns: [said, option]
        rows:
          - leave the car at home and hop on the subway | Using public transportation
          - get off at exit twelve and follow Canal Street | Taking another route
          - wait an hour or two before you set out | Delaying a departure
          - do your job from home today if you can | Working remotely
          - get on your bike, since the cycle lanes are clear | Riding a bicycle
      next:
        columns: [said, option]
        rows:
          - we'll find out whether the rain will hold off this weekend | A weather forecast
          - the mayor sits down with us to answer some questions | An interview
          - we'll hear how the stock markets are doing | A financial report
          - we'll play the brand-new single from the Night Owls | A song
          - we have a few words from our sponsors | Some advertisements
    script: |
      W: This is Dana Pierce with your Radio Ninety-Four traffic update. Things are moving well on most roads around the city, with one big exception. On the northbound Harbor Expressway, cars are backed up for nearly five miles because {{cause.said}}. Drivers there are telling us that it's taking fifty minutes to reach downtown, and police don't expect things to improve for a while. If you usually go that way, my advice is to {{advice.said}}. I'll be back with another update in half an hour. Stay tuned, because right after this report, {{next.said}}.
    questions:
      - stem: What is causing a delay?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: Le bouchon (« backed up ») vient de **« {{cause.said}} »**, soit « {{cause.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker recommend?
        correct: '{{advice.option}}'
        distractorsFrom: advice.option
        explanation: Son conseil, **« {{advice.said}} »**, revient à « {{advice.option}} », et non à « {{distractors[0]}} ».
      - stem: What will the listeners hear next?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Après « Stay tuned », **« {{next.said}} »** annonce « {{next.option}} ». Rien n’annonce « {{distractors[0]}} ».
  - id: p4-weather-event-day
    variantCount: 20
    intro: broadcast and weather forecast
    parameters:
      event:
        columns: [said, option]
        rows:
          - the procession of floats and marching bands | A parade
          - the ten-kilometer run through the old town | A road race
          - the open-air performance by the city orchestra | A concert
          - the gathering where local chefs offer tastes of their dishes | A food festival
          - the outdoor display of paintings and sculptures | An art fair
      day:
        columns: [said, option]
        rows:
          - the only day when we'll have clear blue skies | Wednesday
          - the only day when it'll be gray but dry and calm | Thursday
          - the only day when we expect strong gusts | Friday
          - the only day when you'll need an umbrella | Saturday
          - the only day when thick mist will make it hard to see | Sunday
      request:
        columns: [said, option]
        rows:
          - send us your best pictures of the day | Submit photographs
          - give a few hours of your time to help out | Work as volunteers
          - get your passes now, before they sell out | Buy tickets early
          - share a car with friends, as parking is tight | Travel together
          - bring a can of soup or beans for the food bank | Donate some groceries
    passage: |
      | Day | Forecast |
      | --- | --- |
      | Wednesday | Sunny |
      | Thursday | Cloudy |
      | Friday | Windy |
      | Saturday | Rainy |
      | Sunday | Foggy |
    script: |
      M: And now for your local weather. We're in for a little of everything over the next five days, with conditions changing from one morning to the next. Temperatures, at least, will stay mild for the time of year. I know that many of you are looking forward to {{event.said}}. Well, as it happens, it falls on {{day.said}}. The organizers have told us that they'll go ahead whatever the weather, and they're expecting a record crowd. They're also encouraging you to {{request.said}}. That's all from me. Now, back to the newsroom.
    questions:
      - stem: What event does the speaker mention?
        correct: '{{event.option}}'
        distractorsFrom: event.option
        explanation: La description **« {{event.said}} »** est celle de « {{event.option}} », pas de « {{distractors[0]}} ».
      - stem: Look at the graphic. When will the event take place?
        correct: '{{day.option}}'
        distractorsFrom: day.option
        explanation: Il ne nomme pas le jour mais dit **« {{day.said}} »**, soit {{day.option}} dans le tableau. {{distractors[0]}} aura un autre temps.
        difficulty: 3
      - stem: What are the listeners encouraged to do?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: Les organisateurs invitent à **« {{request.said}} »**, donc « {{request.option}} », et non « {{distractors[0]}} ».
  - id: p4-business-news-plant
    variantCount: 20
    intro: news report
    parameters:
      news:
        columns: [said, option]
        rows:
          - it will buy its longtime rival, Deltran | The purchase of a competitor
          - it will put up a second manufacturing plant | The construction of a factory
          - its president will step down and hand over to her deputy | A change in leadership
          - it will begin selling in Asia for the first time | An overseas expansion
          - it will be called Voltara from now on | A new company name
      product:
        columns: [said, option]
        rows:
          - the panels that turn sunlight into electricity | Solar equipment
          - the scanners and heart monitors used in hospitals | Medical devices
          - tractors and harvesting machines | Farm machinery
          - wings and engines for passenger jets | Aircraft parts
          - ovens, toasters and blenders | Kitchen appliances
      reaction:
        columns: [said, option]
        rows:
          - the value of its shares jumped by nine percent | Its stock price rose.
          - so many people went to its home page that it crashed | Its website stopped working.
          - a group of its workers marched outside to object | Its employees protested.
          - the mayor released a statement applauding the move | An official praised it.
          - a national retailer placed the biggest order in its history | It gained a major contract.
    script: |
      M2: In local business news, Kestrel Technologies surprised the industry this morning by announcing that {{news.said}}. The company, which started out in a small garage here in Fairmont thirty years ago, is best known for making {{product.said}}. Today it has more than two thousand people on its payroll. Speaking at a press conference, a spokesperson said that the decision had been under discussion for over a year. The reaction was immediate. Within hours of the announcement, {{reaction.said}}. We'll have a full analysis of what all this means for the region in our evening program at six.
    questions:
      - stem: What did Kestrel Technologies announce?
        correct: '{{news.option}}'
        distractorsFrom: news.option
        explanation: L’annonce, **« {{news.said}} »**, se résume par « {{news.option}} », pas par « {{distractors[0]}} ».
      - stem: What does the company make?
        correct: '{{product.option}}'
        distractorsFrom: product.option
        explanation: Elle est connue pour **« {{product.said}} »**, donc « {{product.option}} », et non « {{distractors[0]}} ».
      - stem: What happened to the company after the announcement?
        correct: '{{reaction.option}}'
        distractorsFrom: reaction.option
        explanation: En quelques heures, **« {{reaction.said}} »**, soit « {{reaction.option}} » Rien n’indique « {{distractors[0]}} »
  - id: p4-podcast-guest
    variantCount: 20
    intro: podcast excerpt
    parameters:
      topic:
        columns: [said, option]
        rows:
          - how to ask your boss for more money | Negotiating a salary
          - how to stay calm in front of an audience | Speaking in public
          - how to fit more into your working day | Managing time
          - how to put money aside for when you stop working | Saving for retirement
          - how to make useful contacts in your industry | Building a network
      past:
        columns: [said, option]
        rows:
          - defending clients in court | A lawyer
          - playing tennis on the professional circuit | An athlete
          - designing houses and office towers | An architect
          - caring for patients on a hospital ward | A nurse
          - performing in plays and television dramas | An actor
      invitation:
        columns: [said, option]
        rows:
          - phone the studio with anything you'd like to ask her | Call in with questions
          - get the free exercises from our home page | Download a worksheet
          - give our show a rating and a few comments | Leave a review
          - tell us which subjects we should cover next | Suggest future topics
          - book a seat at her seminar next month | Register for an event
    script: |
      W: Hello, and welcome to Working Wisdom, the weekly show that helps you get ahead. Today we're looking at something that almost everyone finds difficult: {{topic.said}}. And I can't think of a better guide than my guest, Miriam Oduya. Miriam now coaches executives all over the world, but she took an unusual path to get there. She actually spent the first twelve years of her career {{past.said}}, and she says that it taught her everything she knows. Before we get started, I'd like to encourage all of you to {{invitation.said}}. Miriam, thanks so much for joining us.
    questions:
      - stem: What is the topic of today's episode?
        correct: '{{topic.option}}'
        distractorsFrom: topic.option
        explanation: Le sujet, **« {{topic.said}} »**, se reformule en « {{topic.option}} », pas en « {{distractors[0]}} ».
      - stem: What was Ms. Oduya's previous profession?
        correct: '{{past.option}}'
        distractorsFrom: past.option
        explanation: Elle a passé douze ans à **« {{past.said}} »**. Elle était « {{past.option}} », et non « {{distractors[0]}} ».
      - stem: What are the listeners invited to do?
        correct: '{{invitation.option}}'
        distractorsFrom: invitation.option
        explanation: L’animatrice invite à **« {{invitation.said}} »**, soit « {{invitation.option}} ». Elle ne demande pas « {{distractors[0]}} ».
  - id: p4-council-project-news
    variantCount: 20
    intro: news report
    parameters:
      project:
        columns: [said, option]
        rows:
          - lawns, flower beds and a playground | A public park
          - two hundred affordable apartments | A housing complex
          - indoor courts and a swimming pool | A sports center
          - galleries telling the story of the town | A history museum
          - a station for local and long-distance coaches | A bus terminal
      funding:
        columns: [said, option]
        rows:
          - a wealthy former resident has given the entire amount | With a private donation
          - shoppers will pay an extra half percent on purchases | With a sales tax increase
          - the national authorities have awarded the town the money | With a government grant
          - the town will borrow the money over twenty years | With a long-term loan
          - the town is selling off some fields that it owns | With a sale of land
      concern:
        columns: [said, option]
        rows:
          - the drilling and hammering will keep them awake | Construction noise
          - their streets will be jammed with cars | Increased traffic
          - the birds nesting there will be driven away | Harm to wildlife
          - their landlords will start charging them more | Higher rents
          - the town's oldest building will be torn down | The loss of a landmark
    script: |
      M: Turning to local news, the Brookfield town council voted last night to approve a plan for the site of the old paper mill, which has stood empty for fifteen years. The land will be used for {{project.said}}. The work is expected to cost eight million dollars, and according to the council, {{funding.said}}. Not everyone is pleased, however. Several people who live nearby spoke at the meeting, saying they're afraid that {{concern.said}}. Council members promised to look into the matter before work begins in April. The full plans can be viewed at the town hall.
    questions:
      - stem: What will be built on the site?
        correct: '{{project.option}}'
        distractorsFrom: project.option
        explanation: Le terrain accueillera **« {{project.said}} »**, donc « {{project.option}} », pas « {{distractors[0]}} ».
      - stem: How will the project be paid for?
        correct: '{{funding.option}}'
        distractorsFrom: funding.option
        explanation: Le financement, **« {{funding.said}} »**, correspond à « {{funding.option}} », et non à « {{distractors[0]}} ».
      - stem: What are some residents concerned about?
        correct: '{{concern.option}}'
        distractorsFrom: concern.option
        explanation: Les riverains craignent que **« {{concern.said}} »**, soit « {{concern.option}} ». Personne n’évoque « {{distractors[0]}} ».
  - id: p4-health-study-report
    variantCount: 20
    intro: broadcast
    parameters:
      habit:
        columns: [said, option]
        rows:
          - go for a brisk stroll at lunchtime | Taking a walk
          - doze for twenty minutes after lunch | Having a short nap
          - keep a fern or a cactus on their desk | Having plants nearby
          - work with classical tunes in their headphones | Listening to music
          - start the day with a proper meal | Eating breakfast
      result:
        columns: [said, option]
        rows:
          - were much better at recalling names and numbers | Improved memory
          - called in sick far less often | Fewer absences
          - came up with many more original ideas | Greater creativity
          - felt much calmer when facing deadlines | Lower stress
          - got along far better with their colleagues | Better relationships
      limit:
        columns: [said, option]
        rows:
          - only forty people took part | It had few participants.
          - it was all over in just two weeks | It covered a short period.
          - everyone involved was under thirty | It included only young adults.
          - a private company paid for the work | It had a commercial sponsor.
          - no other scientists have checked the findings yet | It has not been verified.
    script: |
      W: Welcome back to Health Minute. Could one small habit change your life at the office? Researchers at Colbrook University think so. In a study published this week, they compared employees who {{habit.said}} with those who don't. To their surprise, the people in the first group {{result.said}}. Several large employers have already asked the team for advice. But before you get too excited, I should point out one weakness of the study: {{limit.said}}. Still, it costs very little to try. You'll find a link to the full report on our station's website.
    questions:
      - stem: What habit did the researchers study?
        correct: '{{habit.option}}'
        distractorsFrom: habit.option
        explanation: L’étude suit ceux qui **« {{habit.said}} »**, soit « {{habit.option}} », et non « {{distractors[0]}} ».
      - stem: What benefit did the study find?
        correct: '{{result.option}}'
        distractorsFrom: result.option
        explanation: Ces salariés **« {{result.said}} »**, ce que résume « {{result.option}} ». Rien n’indique « {{distractors[0]}} ».
      - stem: What criticism does the speaker make of the study?
        correct: '{{limit.option}}'
        distractorsFrom: limit.option
        explanation: La faiblesse (« weakness ») est **« {{limit.said}} »**, donc « {{limit.option}} » Elle ne dit pas « {{distractors[0]}} »
  - id: p4-film-review
    variantCount: 20
    intro: broadcast
    parameters:
      subject:
        columns: [said, option]
        rows:
          - a crew of astronauts on their way to Mars | Space travel
          - a detective hunting for a stolen painting | A criminal investigation
          - a village soccer team that reaches the national final | A sports competition
          - a young woman campaigning to become president | A political election
          - two brothers trying to save their parents' bakery | A family business
      praise:
        columns: [said, option]
        rows:
          - the songs, which I've been humming ever since | The music
          - the cast, who are all completely believable | The acting
          - the clothes, every one of them sewn by hand | The costumes
          - the conversations, which are sharp and witty | The dialogue
          - the final scene, which I never saw coming | The ending
      meaning:
        columns: [said, option]
        rows:
          - If you're thinking of bringing small children, I wouldn't | To discourage a family outing
          - Make sure you have a good dinner before you go in | To recommend eating first
          - It's remarkable that I wasn't bored for a single moment | To stress how engaging a film is
          - People ask me why theaters show it only twice a day | To explain a limited schedule
          - My one complaint is that the director should have cut more | To criticize some editing
    script: |
      M2: You're listening to Screen Talk, and I'm Gareth Mills. This week's big release is The Long Way Round, the second feature from director Sofia Brandvold. It tells the story of {{subject.said}}. I went to a preview on Monday without expecting very much, and I came out thinking that it might be the best thing I've seen all year. What impressed me most was {{praise.said}}. Now, one more thing. {{meaning.said}}. It's over three hours long. The movie opens across the country on Friday, and I'm giving it four stars out of five.
    questions:
      - stem: What is the movie about?
        correct: '{{subject.option}}'
        distractorsFrom: subject.option
        explanation: L’histoire, **« {{subject.said}} »**, traite de « {{subject.option}} », pas de « {{distractors[0]}} ».
      - stem: What did the speaker like most about the movie?
        correct: '{{praise.option}}'
        distractorsFrom: praise.option
        explanation: Il retient **« {{praise.said}} »**, c’est-à-dire « {{praise.option}} », et non « {{distractors[0]}} ».
      - stem: Why does the speaker say, "It's over three hours long"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: La durée appuie la phrase précédente, **« {{meaning.said}} »**. Le but est « {{meaning.option}} », pas « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-radio-giveaway
    variantCount: 20
    intro: radio broadcast
    parameters:
      occasion:
        columns: [said, option]
        rows:
          - we first went on the air forty years ago today | An anniversary
          - we've just been named Station of the Year | An industry award
          - we're broadcasting from our brand-new building | A move to a new studio
          - more people are tuning in than ever before | A record audience
          - my co-host Jenny is back after six months away | A colleague's return
      entry:
        columns: [said, option]
        rows:
          - name the singer of the track I'm about to play | Identify a musician
          - send us four rhyming lines about your hometown | Write a poem
          - film yourself dancing and share the clip with us | Submit a video
          - be the tenth person to get through on our phone line | Call the station
          - find our van, which is parked somewhere downtown | Locate a vehicle
      rule:
        columns: [said, option]
        rows:
          - you can't take part if you're under twenty-one | There is a minimum age.
          - you have to live within the county | It is for local residents.
          - each person gets just one try | Only one entry is allowed.
          - you have only until noon to take part | It ends at midday.
          - anyone who has won with us before must sit this one out | Past winners are excluded.
    script: |
      W: Good morning! You're listening to the Sunrise Hour on Bayline Radio, and we're in the mood to celebrate, because {{occasion.said}}. We want to share the fun with you, so we're giving away a fantastic prize: a weekend for two in New Orleans, with flights and hotel included. How do you get your hands on it? It's simple. All you need to do is {{entry.said}}. Just keep in mind that {{rule.said}}. I'll reveal the name of the lucky winner on tomorrow's show, right after the eight o'clock news. Good luck, everybody!
    questions:
      - stem: What is the radio station celebrating?
        correct: '{{occasion.option}}'
        distractorsFrom: occasion.option
        explanation: La station fête le fait que **« {{occasion.said}} »**, soit « {{occasion.option}} », et non « {{distractors[0]}} ».
      - stem: What must listeners do for a chance to win?
        correct: '{{entry.option}}'
        distractorsFrom: entry.option
        explanation: Il faut **« {{entry.said}} »**, ce qui revient à « {{entry.option}} », pas à « {{distractors[0]}} ».
      - stem: What does the speaker say about the contest?
        correct: '{{rule.option}}'
        distractorsFrom: rule.option
        explanation: La règle, **« {{rule.said}} »**, signifie « {{rule.option}} » Elle ne dit pas « {{distractors[0]}} »
  - id: p4-commodity-price-report
    variantCount: 20
    intro: news report
    parameters:
      goods:
        columns: [said, option]
        rows:
          - oranges, lemons and grapefruit | Citrus fruit
          - milk, butter and cheese | Dairy products
          - wheat, rice and barley | Grains
          - coffee, tea and cocoa | Hot drinks
          - beef, lamb and chicken | Meat
      cause:
        columns: [said, option]
        rows:
          - producing regions have had almost no rain since spring | A drought
          - dock workers have walked off the job at major ports | A labor strike
          - the diesel used by trucks has become far more expensive | Rising fuel costs
          - the government has put a new duty on goods from abroad | An import tax
          - buyers overseas are ordering more than ever before | Growing foreign demand
      tip:
        columns: [said, option]
        rows:
          - get the largest packages, which cost less per kilo | Buying in bulk
          - choose the supermarket's own label over famous names | Selecting store brands
          - check what several shops charge before deciding | Comparing prices
          - sign up for a card that rewards regular shoppers | Joining a loyalty program
          - go just before closing time, when items are marked down | Shopping late in the day
    script: |
      M: This is Money Matters, and I'm Theo Grant. If your grocery bill seems higher lately, you're not imagining it. Figures released today show that {{goods.said}} cost eighteen percent more than they did a year ago. Economists say that the main reason is that {{cause.said}}. Unfortunately, they don't expect the situation to improve until next year at the earliest. So what can you do in the meantime? We put that question to consumer expert Alice Nakamura, and her number one tip is to {{tip.said}}. She says that a typical family could save thirty dollars a month that way.
    questions:
      - stem: What has become more expensive?
        correct: '{{goods.option}}'
        distractorsFrom: goods.option
        explanation: La hausse touche **« {{goods.said}} »**, de la catégorie « {{goods.option}} », pas « {{distractors[0]}} ».
        difficulty: 1
      - stem: According to economists, what caused the increase?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: La cause, **« {{cause.said}} »**, se résume par « {{cause.option}} ». Ils ne citent pas « {{distractors[0]}} ».
      - stem: What does Ms. Nakamura suggest?
        correct: '{{tip.option}}'
        distractorsFrom: tip.option
        explanation: Son conseil (« tip »), **« {{tip.said}} »**, revient à « {{tip.option}} », et non à « {{distractors[0]}} ».
  - id: p4-live-report-opening
    variantCount: 20
    intro: broadcast
    parameters:
      venue:
        columns: [said, option]
        rows:
          - come face to face with sharks and sea turtles | An aquarium
          - ride the tallest roller coaster in the state | An amusement park
          - wander among orchids and palms from five continents | A botanical garden
          - look at distant planets through giant telescopes | An observatory
          - glide across the ice at any time of year | A skating rink
      delay:
        columns: [said, option]
        rows:
          - the owners ran out of money halfway through | Funding was insufficient.
          - workers dug up the remains of an ancient village | A historic site was found.
          - a hurricane tore off part of the main building | A storm caused damage.
          - a neighbor went to court over who owned the land | There was a legal dispute.
          - the architects had to redraw their plans completely | The design was changed.
      next:
        columns: [said, option]
        rows:
          - ask some of the families in line why they came | Interview some visitors
          - head inside and show you around | Give a tour
          - taste what's on the menu at the café | Sample some food
          - give two annual passes to one lucky viewer | Award a prize
          - play you some footage of the site being built | Show a video
    script: |
      W: Thanks, Martin. I'm standing outside the city's newest attraction, where, starting today, you can {{venue.said}}. As you can probably hear, there's quite a crowd, and some people have been waiting since five this morning. Of course, the whole city has been waiting a lot longer than that. The opening was originally planned for two years ago, but it had to be put off when {{delay.said}}. Now, officials hope to welcome half a million people a year. We're going to take a short break, and when we come back, I'll {{next.said}}. Don't go away.
    questions:
      - stem: Where is the speaker reporting from?
        correct: '{{venue.option}}'
        distractorsFrom: venue.option
        explanation: On peut y **« {{venue.said}} »**. C’est donc « {{venue.option}} », pas « {{distractors[0]}} ».
      - stem: Why was an opening postponed?
        correct: '{{delay.option}}'
        distractorsFrom: delay.option
        explanation: L’ouverture a été reportée (« put off ») quand **« {{delay.said}} »**, soit « {{delay.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will the speaker do after the break?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Elle annonce **« {{next.said}} »**, donc « {{next.option}} », et non « {{distractors[0]}} ».
