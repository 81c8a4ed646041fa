exam: TOEIC
part: '4'
templates:
  - id: p4-retirement-tribute
    variantCount: 20
    intro: speech
    parameters:
      start:
        columns: [said, option]
        rows:
          - sorting letters and parcels in the basement | Mail clerk
          - taking our goods to customers in a van | Delivery driver
          - ringing up purchases in our first store | Cashier
          - fixing the machines on the factory floor | Repair technician
          - keeping watch over the building at night | Security guard
      legacy:
        columns: [said, option]
        rows:
          - pairing every new employee with an experienced guide | Creating a mentoring program
          - opening our first offices in Europe and Asia | Expanding internationally
          - coming up with the blender that's still our top seller | Designing a popular product
          - cutting the pollution from our plants by half | Reducing emissions
          - working out the deal that joined us with Tolman Brothers | Negotiating a merger
      plan:
        columns: [said, option]
        rows:
          - put the story of his life down on paper | Write a memoir
          - see every continent with his wife | Travel the world
          - give business classes at the community college | Teach some courses
          - run a little coffee shop by the sea | Open a café
          - fix up the old farmhouse he's just bought | Renovate a home
    script: |
      W: Could I have everyone's attention, please? We're here tonight to honor Howard Kimura, who is retiring after thirty-five years with the company. You all know him as our vice president, but you may not know that he started out here {{start.said}}. He has achieved a great deal since then. Above all, though, he'll be remembered for {{legacy.said}}. We wouldn't be the company we are today without him. Howard isn't the type to sit still, and he tells me that he now intends to {{plan.said}}. Please raise your glasses and join me in wishing him well.
    questions:
      - stem: What was Mr. Kimura's first job at the company?
        correct: '{{start.option}}'
        distractorsFrom: start.option
        explanation: Il a débuté par **« {{start.said}} »**, donc comme « {{start.option}} », pas « {{distractors[0]}} ».
      - stem: What will Mr. Kimura be remembered for?
        correct: '{{legacy.option}}'
        distractorsFrom: legacy.option
        explanation: Sa grande réussite, **« {{legacy.said}} »**, se résume par « {{legacy.option}} », et non « {{distractors[0]}} ».
      - stem: What does Mr. Kimura plan to do?
        correct: '{{plan.option}}'
        distractorsFrom: plan.option
        explanation: Il compte **« {{plan.said}} »**, soit « {{plan.option}} ». Rien n’annonce « {{distractors[0]}} ».
  - id: p4-award-acceptance
    variantCount: 20
    intro: speech
    parameters:
      invention:
        columns: [said, option]
        rows:
          - a filter that makes river water safe to drink | A purification device
          - an app that teaches you to speak Mandarin | Language-learning software
          - a brick made from crushed glass | A building material
          - a wheelchair that can climb stairs | A mobility aid
          - a cloth that never stains or wrinkles | A type of fabric
      thanks:
        columns: [said, option]
        rows:
          - my mother and father, who let me take over their garage | His parents
          - the woman who taught me physics when I was fifteen | A former teacher
          - Lucia, who founded the company with me | His business partner
          - the man next door, who lent me my first tools | A neighbor
          - the shop owner who placed our very first order | An early customer
      money:
        columns: [said, option]
        rows:
          - bring two more engineers onto the team | Hire additional staff
          - legally protect our idea from being copied | Apply for a patent
          - pay for a young person to go to college | Fund a scholarship
          - move into a workshop with a lot more room | Rent a larger space
          - get our name onto billboards and the radio | Launch an advertising campaign
    script: |
      M: Thank you so much. I honestly didn't expect to be named Young Innovator of the Year, especially with so many brilliant people in the room. When I first said that I wanted to create {{invention.said}}, almost everyone told me that it couldn't be done. It took four years and more failures than I can count. Many people helped along the way, but I owe the most to {{thanks.said}}. This trophy comes with a very generous check, and I already know what I'll do with it. I'm going to {{money.said}}. Thank you all again.
    questions:
      - stem: What did the speaker develop?
        correct: '{{invention.option}}'
        distractorsFrom: invention.option
        explanation: Son invention, **« {{invention.said}} »**, est « {{invention.option}} », pas « {{distractors[0]}} ».
      - stem: Who does the speaker especially thank?
        correct: '{{thanks.option}}'
        distractorsFrom: thanks.option
        explanation: Il doit le plus (« owe the most ») à **« {{thanks.said}} »**, soit « {{thanks.option}} », et non « {{distractors[0]}} ».
      - stem: What will the speaker do with the prize money?
        correct: '{{money.option}}'
        distractorsFrom: money.option
        explanation: Le chèque servira à **« {{money.said}} »**, donc « {{money.option}} ». Il n’évoque pas « {{distractors[0]}} ».
  - id: p4-seminar-speaker-swap
    variantCount: 20
    intro: introduction and program
    parameters:
      audience:
        columns: [said, option]
        rows:
          - who fill prescriptions and advise patients on medicines | Pharmacists
          - who help families buy and sell their homes | Real estate agents
          - who look after people's teeth and gums | Dentists
          - who prepare tax returns and audit company books | Accountants
          - who design the buildings we live and work in | Architects
      session:
        columns: [said, option]
        rows:
          - attracting attention on social media | Ms. Ahn
          - finding and recruiting good employees | Mr. Bauer
          - keeping your computer files safe | Ms. Costa
          - deciding how much to charge | Mr. Diallo
          - dealing with unhappy clients | Ms. Eriksen
      folder:
        columns: [said, option]
        rows:
          - a sheet on which to rate each of the talks | An evaluation form
          - a ticket that gets you out of the garage for free | A parking pass
          - the names and e-mail addresses of everyone here | A contact list
          - a document proving that you took part today | A certificate
          - a guide to good places for lunch nearby | Restaurant suggestions
    passage: |
      | Session | Presenter |
      | --- | --- |
      | Online Marketing | Ms. Ahn |
      | Hiring Staff | Mr. Bauer |
      | Data Security | Ms. Costa |
      | Setting Prices | Mr. Diallo |
      | Handling Complaints | Ms. Eriksen |
    script: |
      W: Good morning, and welcome to our annual business skills seminar. It's a pleasure to see so many of you {{audience.said}}. You're experts in your profession, but running a business takes a different set of skills, and that's what today is all about. Before we begin, there's one change to the program. One of our presenters has to catch an earlier flight, so we'll now be opening with the session on {{session.said}}. The others will follow after the coffee break. Also, please check the folder you were given at the door. Inside, you should find {{folder.said}}.
    questions:
      - stem: Who is the seminar for?
        correct: '{{audience.option}}'
        distractorsFrom: audience.option
        explanation: Elle s’adresse à ceux **« {{audience.said}} »**, donc aux « {{audience.option}} », pas aux « {{distractors[0]}} ».
      - stem: Look at the graphic. Who will present first?
        correct: '{{session.option}}'
        distractorsFrom: session.option
        explanation: Le thème **« {{session.said}} »** reformule le titre de la session de {{session.option}}. {{distractors[0]}} traite un autre sujet.
        difficulty: 3
      - stem: What is in the listeners' folders?
        correct: '{{folder.option}}'
        distractorsFrom: folder.option
        explanation: Le dossier contient **« {{folder.said}} »**, soit « {{folder.option}} », et non « {{distractors[0]}} ».
  - id: p4-bridge-opening-speech
    variantCount: 20
    intro: speech
    parameters:
      achievement:
        columns: [said, option]
        rows:
          - it was ready three months sooner than planned | It was finished early.
          - it cost two million dollars less than we set aside | It came in under budget.
          - not one worker was hurt while building it | It had no accidents.
          - every company involved is based right here in town | It used local firms.
          - it has already won a national prize for its design | It received an award.
      benefit:
        columns: [said, option]
        rows:
          - you'll get to work twenty minutes faster | Shorter commutes
          - far more vacationers will come and see our town | Increased tourism
          - with fewer idling trucks, we'll all breathe more easily | Cleaner air
          - homes on the east bank will be worth much more | Higher property values
          - ambulances will reach the east bank in half the time | Faster emergency services
      next:
        columns: [said, option]
        rows:
          - the high school band will play for us | A musical performance
          - the chief engineer will say a few words | Another speech
          - we'll all stroll across to the other side together | A group walk
          - rockets will light up the sky over the river | A fireworks display
          - sandwiches and cake will be served in the tent | A reception
    script: |
      M2: Good evening, everyone. As your mayor, I've attended a lot of ceremonies, but few have given me as much pleasure as this one. People in Easton have been asking for a second bridge for thirty years, and here it finally is. I'm particularly proud of this project because {{achievement.said}}. That doesn't happen very often. And the bridge is more than just a handsome structure. What matters most to me is that from now on, {{benefit.said}}. In a moment, I'll cut this ribbon, and immediately afterward, {{next.said}}. Thank you all for coming.
    questions:
      - stem: Why is the speaker proud of the project?
        correct: '{{achievement.option}}'
        distractorsFrom: achievement.option
        explanation: Il est fier car **« {{achievement.said}} »**, soit « {{achievement.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: What benefit does the speaker expect?
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: Désormais, **« {{benefit.said}} »**, ce que résume « {{benefit.option}} », pas « {{distractors[0]}} ».
      - stem: What will follow the ribbon cutting?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Juste après, **« {{next.said}} »**. C’est « {{next.option}} », et non « {{distractors[0]}} ».
  - id: p4-press-conference-recall
    variantCount: 20
    intro: excerpt from a press conference
    parameters:
      defect:
        columns: [said, option]
        rows:
          - the battery can become dangerously hot | A part can overheat.
          - the handlebars may work themselves free | A part can come loose.
          - the screen shows a lower speed than the real one | A display is inaccurate.
          - rain can seep into the motor | A seal lets in water.
          - the headlamp can go dark without warning | A light can fail.
      discovery:
        columns: [said, option]
        rows:
          - our own engineers noticed it during a routine check | Through internal testing
          - a rider wrote to tell us about it | Through a customer's report
          - a federal safety agency examined one of our units | Through a government inspection
          - the firm that makes our components alerted us | Through a supplier's warning
          - a reporter spotted it while writing a review | Through a journalist's work
      remedy:
        columns: [said, option]
        rows:
          - take it to any dealer, who will fix it at no charge | Get a free repair
          - send it back, and we'll return the full price | Request a refund
          - swap it for this year's model at any of our stores | Exchange the product
          - order our free kit and fit the new piece themselves | Install a part at home
          - book one of our mechanics to come to their house | Schedule a home visit
    script: |
      W: Thank you all for coming at such short notice. I'm the head of communications at Zephra Mobility, and I have a brief statement about our City Two electric scooter. We've learned that in a small number of units, {{defect.said}}. The problem came to light last week, when {{discovery.said}}. I want to stress that nobody has been injured. Nevertheless, safety comes first, so we're asking everyone who owns this model to stop riding it and to {{remedy.said}}. We sincerely apologize for the inconvenience. I now have about ten minutes to take your questions.
    questions:
      - stem: What problem does the speaker describe?
        correct: '{{defect.option}}'
        distractorsFrom: defect.option
        explanation: Le défaut, **« {{defect.said}} »**, se reformule en « {{defect.option}} » Elle ne signale pas « {{distractors[0]}} »
      - stem: How was the problem discovered?
        correct: '{{discovery.option}}'
        distractorsFrom: discovery.option
        explanation: Le défaut a été révélé (« came to light ») quand **« {{discovery.said}} »**, donc « {{discovery.option}} », pas « {{distractors[0]}} ».
      - stem: What are owners advised to do?
        correct: '{{remedy.option}}'
        distractorsFrom: remedy.option
        explanation: Ils doivent **« {{remedy.said}} »**, soit « {{remedy.option}} », et non « {{distractors[0]}} ».
  - id: p4-bookstore-author-introduction
    variantCount: 20
    intro: introduction
    parameters:
      genre:
        columns: [said, option]
        rows:
          - a collection of eighty recipes from her homeland | A cookbook
          - the life story of the country's first woman judge | A biography
          - a thriller about a detective and a missing diamond | A mystery novel
          - a handbook on what to see and where to stay in Peru | A travel guide
          - a volume of forty short pieces in verse | A poetry collection
      link:
        columns: [said, option]
        rows:
          - she spent two summers behind our cash register | She used to work there.
          - she wrote most of it at that table by the window | She did her writing there.
          - her grandfather opened this shop in nineteen sixty | A relative founded it.
          - she gave her very first public reading in this room | She held her first event there.
          - she rents the apartment right over our heads | She lives above it.
      request:
        columns: [said, option]
        rows:
          - jot down anything you'd like to ask on one of these cards | Write down their questions
          - come and fill the empty chairs in the first rows | Move to the front
          - make sure that your phones won't ring | Silence their devices
          - hold off on taking pictures until she has finished | Wait to take photographs
          - add your e-mail address to the sheet going around | Join a mailing list
    script: |
      M: Good evening, and welcome to Lantern Books. I'm delighted to see such a big turnout for the last of this season's author evenings. Our guest tonight is Amara Quinlan, whose latest work, {{genre.said}}, has been on the best-seller list for eleven weeks. She's visiting twenty cities this month, but she says that our store is special to her, because {{link.said}}. Amara will speak for about half an hour, and then she'll be happy to sign your copies. Before I ask her to come up, could you all please {{request.said}}? Thank you.
    questions:
      - stem: What has Ms. Quinlan recently published?
        correct: '{{genre.option}}'
        distractorsFrom: genre.option
        explanation: Son livre, **« {{genre.said}} »**, est « {{genre.option}} », pas « {{distractors[0]}} ».
        difficulty: 1
      - stem: Why is the store special to Ms. Quinlan?
        correct: '{{link.option}}'
        distractorsFrom: link.option
        explanation: Le lien, **« {{link.said}} »**, se reformule en « {{link.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the speaker ask the listeners to do?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: Il demande de **« {{request.said}} »**, soit « {{request.option}} », et non « {{distractors[0]}} ».
  - id: p4-investor-pitch
    variantCount: 20
    intro: talk
    parameters:
      service:
        columns: [said, option]
        rows:
          - someone to walk their dog or feed their cat | Pet care
          - a teacher to help their children with math | Private tutoring
          - an empty spot to leave their car downtown | Parking
          - a plumber or electrician they can trust | Home repairs
          - a coach to help them get in shape | Personal training
      revenue:
        columns: [said, option]
        rows:
          - users pay a flat nine dollars every month | By selling subscriptions
          - we keep ten percent of every booking | By charging a commission
          - brands pay to show their messages on our screens | By displaying advertisements
          - other firms pay for the right to use our technology | By licensing its software
          - people pay once, when they first install the app | By charging for downloads
      meaning:
        columns: [said, option]
        rows:
          - You may doubt that anyone really wants this service | To respond to doubts about demand
          - We urgently need bigger servers to let more people in | To justify an expense
          - People ask why we've stopped promoting the app | To explain a pause in marketing
          - Your handout says five hundred, but that's a typing error | To correct a figure
          - Our two-person sales team has done an incredible job | To praise some colleagues
    script: |
      W: Good afternoon, and thank you for giving me ten minutes of your time. Every day, millions of people waste hours trying to find {{service.said}}. Our app, Nearo, solves that problem in three taps. We launched in one city just eight months ago, and we're already making a profit. Our business model is simple: {{revenue.said}}. Today, we're seeking one million dollars to take Nearo nationwide. And here's something I'd like you to remember. {{meaning.said}}. We have five thousand people on our waiting list. Now, let me walk you through our forecasts for the next three years.
    questions:
      - stem: What does the application help people find?
        correct: '{{service.option}}'
        distractorsFrom: service.option
        explanation: Les gens cherchent **« {{service.said}} »**, ce qui relève de « {{service.option}} », pas de « {{distractors[0]}} ».
      - stem: How does the company make money?
        correct: '{{revenue.option}}'
        distractorsFrom: revenue.option
        explanation: Le modèle, **« {{revenue.said}} »**, revient à « {{revenue.option}} », et non à « {{distractors[0]}} ».
      - stem: Why does the speaker say, "We have five thousand people on our waiting list"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: Le chiffre prolonge **« {{meaning.said}} »**. Il sert donc à « {{meaning.option}} », plutôt qu’à « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-new-director-address
    variantCount: 20
    intro: speech
    parameters:
      workplace:
        columns: [said, option]
        rows:
          - the care you give our patients | At a hospital
          - the way you look after our passengers and planes | At an airline
          - the stories you put on our front page | At a newspaper
          - the lectures you give our undergraduates | At a university
          - the exhibitions you create from our collections | At a museum
      priority:
        columns: [said, option]
        rows:
          - replace our computers, some of which are fifteen years old | Updating technology
          - stop so many good people from leaving us | Retaining employees
          - get our departments talking to one another | Improving communication
          - bring our spending back under control | Reducing costs
          - build ties with similar organizations overseas | Forming partnerships
      first:
        columns: [said, option]
        rows:
          - sit down privately with every one of you | Hold individual meetings
          - send you all an anonymous list of questions | Distribute a survey
          - choose someone to be my second in command | Appoint a deputy
          - work a full shift alongside our cleaning crew | Try a different job
          - put my five-year strategy online for you to read | Publish a plan
    script: |
      M2: Thank you for that warm welcome. It's a real honor to be standing here as your new director. Long before I applied for this position, I admired {{workplace.said}}, and I have no intention of changing what already works so well. That said, no organization can afford to stand still. Having talked at length with the board, I've decided that my main goal this year will be to {{priority.said}}. It won't happen overnight, and I'll need your help. Over the next two weeks, I'm going to {{first.said}}. Until then, please enjoy the refreshments.
    questions:
      - stem: Where do the listeners most likely work?
        correct: '{{workplace.option}}'
        distractorsFrom: workplace.option
        explanation: L’indice **« {{workplace.said}} »** les situe « {{workplace.option}} », pas « {{distractors[0]}} ».
      - stem: What is the speaker's main goal?
        correct: '{{priority.option}}'
        distractorsFrom: priority.option
        explanation: Il veut **« {{priority.said}} »**, soit « {{priority.option}} », et non « {{distractors[0]}} ».
      - stem: What will the speaker do in the next two weeks?
        correct: '{{first.option}}'
        distractorsFrom: first.option
        explanation: Il annonce **« {{first.said}} »**, donc « {{first.option}} ». Il ne prévoit pas « {{distractors[0]}} ».
  - id: p4-graduation-advice
    variantCount: 20
    intro: speech
    parameters:
      business:
        columns: [said, option]
        rows:
          - a chain of forty places to stay along the coast | Hospitality
          - a label that makes dresses and handbags | Fashion
          - a firm that puts up bridges and office towers | Construction
          - a studio that produces movies and series | Entertainment
          - a company that develops vaccines and painkillers | Pharmaceuticals
      failure:
        columns: [said, option]
        rows:
          - I borrowed far more than I could ever pay back | She had too much debt.
          - I set up shop on a street where nobody ever walked | She chose a poor location.
          - I insisted on doing every single task myself | She did not delegate.
          - I opened ten branches in the very first year | She expanded too quickly.
          - I paid no attention to what buyers were telling me | She ignored feedback.
      advice:
        columns: [said, option]
        rows:
          - don't lose touch with the people sitting beside you today | Maintain their friendships
          - go and spend a few years in another country | Live abroad
          - never stop reading and taking courses | Continue learning
          - find someone older and wiser to guide you | Look for a mentor
          - always leave time to rest, exercise and sleep | Protect their health
    script: |
      W: Congratulations, graduates! Twenty-five years ago, I was sitting exactly where you are now, with no idea what I would do next. Today I run {{business.said}}, and people often assume that my path was an easy one. It wasn't. My first business collapsed after only eighteen months, for the simple reason that {{failure.said}}. At the time, I thought my career was over. In fact, it was just beginning. You'll hear plenty of advice today, and you'll forget most of it by tomorrow. So if you remember only one thing, let it be this: {{advice.said}}.
    questions:
      - stem: What industry does the speaker work in?
        correct: '{{business.option}}'
        distractorsFrom: business.option
        explanation: Elle dirige **« {{business.said}} »**, dans le secteur « {{business.option}} », pas « {{distractors[0]}} ».
      - stem: Why did the speaker's first business fail?
        correct: '{{failure.option}}'
        distractorsFrom: failure.option
        explanation: Elle reconnaît **« {{failure.said}} »**, autrement dit « {{failure.option}} » Elle ne dit pas « {{distractors[0]}} »
      - stem: What does the speaker advise the listeners to do?
        correct: '{{advice.option}}'
        distractorsFrom: advice.option
        explanation: Son conseil, **« {{advice.said}} »**, revient à « {{advice.option}} », et non à « {{distractors[0]}} ».
  - id: p4-charity-gala-appeal
    variantCount: 20
    intro: speech
    parameters:
      mission:
        columns: [said, option]
        rows:
          - teaching adults how to read and write | Promoting literacy
          - clearing plastic from our beaches and bays | Protecting the coast
          - building homes for families who have none | Providing housing
          - bringing hot dinners to elderly people | Delivering meals
          - helping people who are out of work to find jobs | Reducing unemployment
      milestone:
        columns: [said, option]
        rows:
          - we opened a second office, in Clayton | It added a location.
          - the number of people giving us their time doubled | It gained more volunteers.
          - a national network made a documentary about us | It appeared on television.
          - the governor presented us with a medal | It received an honor.
          - we paid back the last of the money we owed | It cleared its debts.
      help:
        columns: [said, option]
        rows:
          - make an offer on one of the paintings along the wall | Bid in an auction
          - promise a small amount every month | Make regular donations
          - tell your followers online about our work | Post on social media
          - ask the company you work for to sponsor us | Approach their employers
          - pick up one of our calendars for ten dollars | Purchase an item
    script: |
      M: Ladies and gentlemen, I hope you've enjoyed your dinner. On behalf of the Open Door Foundation, thank you for joining us at our annual gala. For fifteen years now, we've devoted ourselves to {{mission.said}}, and none of it would have been possible without friends like you. The past twelve months have been especially memorable, because {{milestone.said}}. But there's still so much to be done, and the need is growing all the time. So, before the dancing begins, I have a favor to ask. Please {{help.said}}. It really will make a difference.
    questions:
      - stem: What is the purpose of the foundation?
        correct: '{{mission.option}}'
        distractorsFrom: mission.option
        explanation: Elle se consacre à **« {{mission.said}} »**, soit « {{mission.option}} », pas « {{distractors[0]}} ».
      - stem: What happened to the foundation in the past year?
        correct: '{{milestone.option}}'
        distractorsFrom: milestone.option
        explanation: Le fait marquant, **« {{milestone.said}} »**, devient « {{milestone.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What does the speaker urge the listeners to do?
        correct: '{{help.option}}'
        distractorsFrom: help.option
        explanation: Il demande de **« {{help.said}} »**, donc « {{help.option}} », et non « {{distractors[0]}} ».
