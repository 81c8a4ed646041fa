exam: TOEIC
part: '3'
templates:
- id: p3-finance-business-loan
  variantCount: 20
  parameters:
    business:
      columns: [said, option]
      rows:
      - I sell bouquets and potted plants | A flower shop
      - I fix engines and brakes | An auto repair shop
      - I teach ballet and tango | A dance school
      - I wash and trim people's dogs | A pet grooming salon
      - I make bread and wedding cakes | A bakery
    purpose:
      columns: [said, option]
      rows:
      - take on two full-time assistants | To hire employees
      - buy the building I've been renting | To purchase property
      - get a van with our name on the side | To acquire a vehicle
      - run ads in the papers and online | To pay for publicity
      - replace the roof and redo the floors | To renovate her premises
    document:
      columns: [said, option]
      rows:
      - a copy of the income declaration you filed last year | A tax return
      - your written strategy for the next three years | A business plan
      - the city's permit allowing you to operate | A license
      - proof that you're covered against fire and theft | An insurance policy
      - a list of any money you currently owe | A statement of debts
  script: |
    M: Good morning, Ms. Rinaldi. I understand you're interested in one of our small business loans. Tell me a little about what you do.
    W: Well, {{business.said}}. I started four years ago, and I now have more customers than I ever expected.
    M: That's what we like to hear. How much were you hoping to borrow?
    W: About sixty thousand dollars, so that I can {{purpose.said}}. I've brought all the paperwork listed on your website.
    M: Let me see. This is nearly everything. I just need {{document.said}}. Once I have that, you should get an answer within a week.
  questions:
  - stem: What kind of business does the woman own?
    correct: '{{business.option}}'
    distractorsFrom: business.option
    explanation: Son activité, **« {{business.said}} »**, est celle de « {{business.option}} », pas de « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why does the woman want a loan?
    correct: '{{purpose.option}}'
    distractorsFrom: purpose.option
    explanation: Elle emprunte pour **« {{purpose.said}} »**, soit « {{purpose.option}} », et non « {{distractors[0]}} ».
  - stem: What does the man still need?
    correct: '{{document.option}}'
    distractorsFrom: document.option
    explanation: Il manque **« {{document.said}} »**, c’est-à-dire « {{document.option}} ». Il ne réclame pas « {{distractors[0]}} ».
- id: p3-finance-declined-card
  variantCount: 20
  parameters:
    place:
      columns: [said, option]
      rows:
      - paying for a cart full of groceries | At a supermarket
      - filling up my tank | At a gas station
      - checking out of my room | At a hotel
      - paying for lunch with a client | At a restaurant
      - picking up my prescription | At a pharmacy
    cause:
      columns: [said, option]
      rows:
      - the wrong code was entered three times | An incorrect PIN was used.
      - it was only valid until the end of last month | It has expired.
      - you've already spent the maximum for this week | A limit has been reached.
      - we froze it after an odd purchase from overseas | Suspicious activity was noticed.
      - our whole network was down for an hour | The bank had a technical failure.
    service:
      columns: [said, option]
      rows:
      - a message on your phone whenever there's a problem | Text alerts
      - a spare card to keep for emergencies | A backup card
      - a way to pay with your phone or watch | Mobile payments
      - one person at the bank you can always call | A personal adviser
      - points toward free flights on all your purchases | A rewards program
  script: |
    W: Thank you for calling Harlow Bank. I've confirmed your identity, Mr. Quinn. What can I do for you?
    M: My card was refused this morning while I was {{place.said}}. It was very embarrassing, and I know there's money in the account.
    W: I'm sorry about that. I can see from our records that {{cause.said}}. I'll get that sorted out for you today.
    M: Thank you. I rely on that card for everything.
    W: In that case, you might be interested in something we've just introduced. We can now give you {{service.said}}, free of charge.
    M: Yes, please sign me up.
  questions:
  - stem: Where was the man when his card was refused?
    correct: '{{place.option}}'
    distractorsFrom: place.option
    explanation: Il était en train de **« {{place.said}} »**, donc « {{place.option}} » et non « {{distractors[0]}} ».
  - stem: Why was the card refused?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La réponse reformule **« {{cause.said}} »**. La conseillère ne dit pas « {{distractors[0]}} »
  - stem: What does the woman offer the man?
    correct: '{{service.option}}'
    distractorsFrom: service.option
    explanation: Elle propose **« {{service.said}} »**, soit « {{service.option}} », pas « {{distractors[0]}} ».
- id: p3-finance-budget-table
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - our biggest customer has gone to a competitor | A client was lost.
      - we're saving up to buy a smaller firm | An acquisition is planned.
      - the storm damage cost so much to fix | Repairs were expensive.
      - the government has ended our grant | Some funding has stopped.
      - the new model isn't selling as we'd hoped | A product is doing poorly.
    line:
      columns: [said, option]
      rows:
      - flights and hotels | $18,000
      - courses and seminars for the staff | $12,000
      - billboards and radio spots | $25,000
      - computer programs and their licenses | $9,000
      - paper, pens and ink | $4,000
    next:
      columns: [said, option]
      rows:
      - put the new figures into the spreadsheet | Revise a document
      - break the news to the team | Inform some colleagues
      - get us half an hour with the finance director | Schedule a meeting
      - look up what we really spent last year | Check past records
      - make a few slides explaining our choice | Prepare a presentation
  passage: |
    | Category | Budget |
    | --- | --- |
    | Travel | $18,000 |
    | Training | $12,000 |
    | Advertising | $25,000 |
    | Software | $9,000 |
    | Office supplies | $4,000 |
  script: |
    W: Every department has been told to reduce its spending next year, because {{reason.said}}. Here's our budget as it stands.
    M: I was afraid this was coming. Should we take a little off each category?
    W: I'd rather cut just one and leave the rest alone. I think we could manage with a lot less for {{line.said}}.
    M: It won't be popular, but I agree that it would do the least harm. When do they want our answer?
    W: By the end of the week. Could you {{next.said}}?
    M: Sure, I'll get started right after lunch.
  questions:
  - stem: Why must spending be reduced?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse résume **« {{reason.said}} »**. Elle n’invoque pas « {{distractors[0]}} »
  - stem: Look at the graphic. Which amount will be changed?
    correct: '{{line.option}}'
    distractorsFrom: line.option
    explanation: Elle veut économiser sur **« {{line.said}} »**, le poste à {{line.option}} du tableau. Celui à {{distractors[0]}} reste intact.
    difficulty: 3
  - stem: What will the man do after lunch?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Il accepte de **« {{next.said}} »**, soit « {{next.option}} », et non « {{distractors[0]}} ».
- id: p3-finance-overdue-invoice
  variantCount: 20
  parameters:
    service:
      columns: [said, option]
      rows:
      - washing your windows and carpets | Cleaning
      - putting your brochure into Korean | Translation
      - providing the food for your spring party | Catering
      - guarding your warehouse at night | Security
      - finding your new sales director | Recruiting
    reason:
      columns: [said, option]
      rows:
      - it was mailed to the office we left last year | It went to an old address.
      - the total is higher than the price you quoted | An amount is disputed.
      - the person who signs our checks has been in the hospital | An employee has been absent.
      - we've been in the middle of changing banks | An account was being moved.
      - it was put in the drawer for bills we'd already settled | It was filed incorrectly.
    concession:
      columns: [said, option]
      rows:
      - drop the penalty for paying late | Waive a fee
      - give you until the end of next month | Extend a deadline
      - let you pay it in three parts | Accept installments
      - send a breakdown of every hour we worked | Provide an itemized bill
      - come by your office to go over it together | Make a visit
  script: |
    M: Hello, this is Gordon Pike from Apex Services. I'm calling about our invoice for {{service.said}}. It was due three weeks ago, and we haven't received anything.
    W: Oh, I'm sorry. Give me a moment to look into it. Ah, here's a note. It seems that {{reason.said}}. Someone really should have called you.
    M: I see. Well, these things happen, and you've always paid promptly in the past. If it would help, I can {{concession.said}}.
    W: That's very understanding of you. I'll speak to my manager this afternoon and make sure this gets settled.
  questions:
  - stem: What service did the man's company provide?
    correct: '{{service.option}}'
    distractorsFrom: service.option
    explanation: La facture concerne **« {{service.said}} »**, donc « {{service.option}} » et non « {{distractors[0]}} ».
  - stem: Why has an invoice not been paid?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse reformule **« {{reason.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the man offer to do?
    correct: '{{concession.option}}'
    distractorsFrom: concession.option
    explanation: Il peut **« {{concession.said}} »**, soit « {{concession.option}} ». Il ne propose pas « {{distractors[0]}} ».
- id: p3-finance-insurance-claim
  variantCount: 20
  parameters:
    incident:
      columns: [said, option]
      rows:
      - the river overflowed into my shop | A flood
      - someone forced the door of my shop during the night | A break-in
      - an old heater went up in flames in my shop | A fire
      - a van backed into the front of my shop | A vehicle accident
      - high winds tore part of the roof off my shop | A storm
    status:
      columns: [said, option]
      rows:
      - I've had to shut the doors until further notice | It has stopped trading.
      - I've had to send half of my people home | It is using fewer staff.
      - I'm working out of a stall at the market | It has moved to a temporary site.
      - I'm only opening in the mornings | It has reduced its hours.
      - we're serving customers just as we always do | It is operating normally.
    step:
      columns: [said, option]
      rows:
      - get prices from two different builders | Obtain repair estimates
      - write down everything you've lost | Make a list of items
      - walk through and film all the damage | Record a video
      - find the bills for your equipment | Locate some receipts
      - ask anyone who saw it to describe it in writing | Collect witness statements
  script: |
    W: Hello, I need to make a claim on my business insurance. Last Sunday, {{incident.said}}. My policy number is four four nine two.
    M: I'm very sorry to hear that, Ms. Yilmaz. I hope nobody was hurt. How is the business managing?
    W: Everyone's fine, thank you. For now, {{status.said}}. But I'd like to get the repairs done as soon as possible.
    M: Of course. You're fully covered, so there shouldn't be any difficulty. The first thing I need you to do is {{step.said}}. After that, we usually pay within ten days.
    W: All right. I'll start on that today.
  questions:
  - stem: What caused damage to the woman's shop?
    correct: '{{incident.option}}'
    distractorsFrom: incident.option
    explanation: Le récit **« {{incident.said}} »** décrit « {{incident.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman say about her business?
    correct: '{{status.option}}'
    distractorsFrom: status.option
    explanation: La réponse résume **« {{status.said}} »**. Cela ne correspond pas à « {{distractors[0]}} »
  - stem: What does the man tell the woman to do?
    correct: '{{step.option}}'
    distractorsFrom: step.option
    explanation: Elle doit d’abord **« {{step.said}} »**, soit « {{step.option}} », pas « {{distractors[0]}} ».
- id: p3-technology-help-desk
  variantCount: 20
  parameters:
    problem:
      columns: [said, option]
      rows:
      - it keeps telling me my password is wrong | She cannot log in.
      - the folder with all my work has vanished | Some files are missing.
      - nobody can hear me on video calls | Her microphone is not working.
      - the display keeps flashing on and off | Her screen is flickering.
      - all my messages are stuck in the outbox | She cannot send e-mails.
    since:
      columns: [said, option]
      rows:
      - I installed the latest version of the system | She updated some software.
      - I knocked it off my desk | She dropped a device.
      - I tipped some tea over it | She spilled a drink.
      - I let an intern borrow it | She lent out her computer.
      - I got back from the Milan office | She returned from a trip.
    fix:
      columns: [said, option]
      rows:
      - take control of it from my own computer | Connect remotely
      - come up and see it for myself | Go to her office
      - get a spare laptop ready for you | Prepare a replacement
      - pass this on to our senior engineer | Refer the issue to a specialist
      - text you a few steps to follow | Send some instructions
  script: |
    M: Technical support, this is Raj speaking.
    W: Hi, Raj. It's Monica Steele in purchasing. Something's wrong with my laptop. The trouble is that {{problem.said}}.
    M: I see. Have you tried turning it off and on again?
    W: Twice, and it made no difference at all.
    M: All right. Did anything out of the ordinary happen before the trouble started?
    W: Well, yesterday afternoon {{since.said}}. But it seemed fine at the time, so I didn't think anything of it.
    M: That might have something to do with it. Give me five minutes to finish what I'm doing, and I'll {{fix.said}}.
  questions:
  - stem: Why is the woman calling?
    correct: '{{problem.option}}'
    distractorsFrom: problem.option
    explanation: La réponse résume la panne, **« {{problem.said}} »**. Elle ne signale pas « {{distractors[0]}} »
  - stem: What did the woman do yesterday?
    correct: '{{since.option}}'
    distractorsFrom: since.option
    explanation: Hier, **« {{since.said}} »**, ce que la réponse reformule. Elle ne raconte pas « {{distractors[0]}} »
  - stem: What does the man say he will do?
    correct: '{{fix.option}}'
    distractorsFrom: fix.option
    explanation: Il annonce **« I'll {{fix.said}} »**, soit « {{fix.option}} », et non « {{distractors[0]}} ».
- id: p3-technology-app-release
  variantCount: 20
  parameters:
    app:
      columns: [said, option]
      rows:
      - practice their French or Japanese | Learning languages
      - keep track of what they spend | Managing money
      - count their steps and workouts | Monitoring exercise
      - find an empty space for their car | Locating parking
      - get dinner brought to their door | Ordering meals
    bug:
      columns: [said, option]
      rows:
      - it uses up a full charge in two hours | It drains the battery.
      - it takes almost a minute to open | It starts slowly.
      - it won't run on phones more than three years old | It fails on older devices.
      - it forgets people's preferences overnight | It does not save settings.
      - it sends the same reminder ten times | It repeats notifications.
    decision:
      columns: [said, option]
      rows:
      - push the release back by two weeks | Delay a launch
      - bring in a freelance developer | Hire outside help
      - go back to last month's code | Restore an earlier version
      - offer it to just five hundred people at first | Limit the number of users
      - take everyone off the other projects | Reassign some staff
  script: |
    W: We're supposed to release the app on Monday. Thousands of people have already signed up to use it to {{app.said}}. Are we ready?
    M: The design is finished, and the store page looks great. But Kenji found something during testing.
    M2: Yes, I'm afraid {{bug.said}}. I've been working on it since Tuesday, and I still don't know why.
    W: That's serious. If the first reviews are bad, we may never recover.
    M: So what do you want to do?
    W: I don't see that we have much choice. We'll {{decision.said}}. I'll explain it to the investors myself.
  questions:
  - stem: What is the app used for?
    correct: '{{app.option}}'
    distractorsFrom: app.option
    explanation: Elle sert à **« {{app.said}} »**, donc « {{app.option}} » et non « {{distractors[0]}} ».
  - stem: What is wrong with the app?
    correct: '{{bug.option}}'
    distractorsFrom: bug.option
    explanation: La réponse reformule le constat de Kenji, **« {{bug.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman decide to do?
    correct: '{{decision.option}}'
    distractorsFrom: decision.option
    explanation: Elle tranche par **« We'll {{decision.said}} »**, soit « {{decision.option}} », pas « {{distractors[0]}} ».
- id: p3-technology-software-demo
  variantCount: 20
  parameters:
    function:
      columns: [said, option]
      rows:
      - works out who's on duty for each shift | Schedules employees
      - tells you how much of each product is left | Tracks inventory
      - calculates everyone's wages and deductions | Processes payroll
      - finds the quickest way between your drivers' stops | Plans routes
      - replies to shoppers' questions automatically | Handles customer inquiries
    meaning:
      columns: [said, option]
      rows:
      - Most customers choose the version for up to five hundred users | To reject a version as too large
      - We recommend having a full-time technician to run it | To object to a staffing recommendation
      - We usually train a customer's staff in groups of fifty | To question a training arrangement
      - For a bit more, it can link all of your foreign branches | To decline an optional feature
      - Setting up all the user accounts can take several weeks | To express doubt about a time estimate
    offer:
      columns: [said, option]
      rows:
      - let you use it for thirty days without paying | A free trial
      - put you in touch with a firm that already uses it | A customer reference
      - come and show it to your colleagues in person | An on-site demonstration
      - take a quarter off the first year | A discount
      - send you a chart of how we measure up against our rivals | A product comparison
  script: |
    M: Thanks for taking my call, Ms. Whitaker. I think our software could save you hours every week. Basically, it {{function.said}}.
    W: We do all that by hand at the moment, so I'm certainly interested. What else should I know?
    M: Well, let me think. {{meaning.said}}.
    W: There are only eight of us here.
    M: Ah, I see. Of course, that changes things. We work with plenty of small companies too.
    W: Good. I'm still not sure it's worth the money, though.
    M: I understand. To help you decide, I can {{offer.said}}.
  questions:
  - stem: What does the software do?
    correct: '{{function.option}}'
    distractorsFrom: function.option
    explanation: Le vendeur dit **« it {{function.said}} »**, soit « {{function.option}} », et non « {{distractors[0]}} ».
  - stem: Why does the woman say, "There are only eight of us here"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Elle réagit à **« {{meaning.said}} »** en rappelant la taille de sa société. « {{distractors[0]}} » répondrait à un autre argument.
    difficulty: 3
  - stem: What does the man offer?
    correct: '{{offer.option}}'
    distractorsFrom: offer.option
    explanation: Il peut **« {{offer.said}} »**, ce qui correspond à « {{offer.option}} », pas à « {{distractors[0]}} ».
- id: p3-technology-server-maintenance
  variantCount: 20
  parameters:
    purpose:
      columns: [said, option]
      rows:
      - to protect us better against hackers | To improve security
      - to make room for a lot more files | To increase storage
      - to make everything load twice as fast | To boost speed
      - to carry the machines over to the new building | To relocate equipment
      - to make a spare copy of everything we have | To back up data
    conflict:
      columns: [said, option]
      rows:
      - we're closing the books for the year that night | They are finalizing accounts.
      - we're teaching a live class over the Internet that night | They are running a webinar.
      - our bid for the airport contract is due that night | They are submitting a proposal.
      - our half-price weekend starts on the website that night | They are launching a promotion.
      - we're talking to job candidates in Sydney by video that night | They are conducting interviews.
    time:
      columns: [said, option]
      rows:
      - twenty-four hours earlier | On Thursday evening
      - first thing the next day | On Saturday morning
      - twenty-four hours later | On Saturday evening
      - just after lunch on the last day of the weekend | On Sunday afternoon
      - at dawn, before the new workweek starts | On Monday morning
  script: |
    M: Hi, Alicia. I'm letting all the managers know that the computer network will be shut down this Friday evening, for about four hours.
    W: This Friday? What's that for?
    M: It's {{purpose.said}}. We chose that time because the building's usually empty.
    W: Usually, yes, but my whole team will be here. Didn't anyone tell you that {{conflict.said}}? We can't do it without the network.
    M: No, that's the first I've heard of it. Well, I suppose we could do the work {{time.said}} instead.
    W: That would be perfect. I'm sorry to make you change your plans.
  questions:
  - stem: Why will the network be shut down?
    correct: '{{purpose.option}}'
    distractorsFrom: purpose.option
    explanation: Le but est **« {{purpose.said}} »**, soit « {{purpose.option}} », et non « {{distractors[0]}} ».
  - stem: Why will the woman's team members be at work on Friday evening?
    correct: '{{conflict.option}}'
    distractorsFrom: conflict.option
    explanation: La réponse reformule **« {{conflict.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: When will the work on the network most likely take place?
    correct: '{{time.option}}'
    distractorsFrom: time.option
    explanation: Prévue vendredi soir, l’intervention aura lieu **« {{time.said}} »**, donc « {{time.option}} » et non « {{distractors[0]}} ».
    difficulty: 3
- id: p3-technology-phone-plan
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - I can never get a signal in my own house | Poor coverage
      - my bill has gone up three times this year | Rising prices
      - I was kept on hold for an hour last week | Slow customer service
      - I run out of data halfway through every month | A low data allowance
      - it costs a fortune to phone my family in India | International call charges
    retain:
      columns: [said, option]
      rows:
      - send you this year's top handset | A new phone
      - give you a second number for a family member | An additional line
      - include a year of movies and series | A streaming subscription
      - charge you nothing until April | Some free months
      - cover your device if it's ever lost or stolen | An insurance plan
    decision:
      columns: [said, option]
      rows:
      - talk it over with my wife | Consult his spouse
      - see what the other companies are offering | Compare providers
      - read all the conditions carefully | Review some terms
      - go into one of your shops and talk to someone | Visit a store
      - ask whether my company would pay for it | Check with his employer
  script: |
    W: Thank you for calling Orbitel Mobile. How can I help you today?
    M: I'd like to close my account at the end of the month, please.
    W: I'm sorry to hear that. You've been with us for six years. May I ask why you're leaving?
    M: It's mainly because {{reason.said}}.
    W: I understand, and I believe our new Plus plan would solve that. If you switch to it today, I can also {{retain.said}}.
    M: Hmm, that's tempting. But I don't want to decide on the spot. I'd like to {{decision.said}} first.
    W: Of course. I'll keep the offer open until Friday.
  questions:
  - stem: Why does the man want to close his account?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: Son grief, **« {{reason.said}} »**, relève de « {{reason.option}} », et non de « {{distractors[0]}} ».
  - stem: What does the woman offer with the new plan?
    correct: '{{retain.option}}'
    distractorsFrom: retain.option
    explanation: Elle peut aussi **« {{retain.said}} »**, soit « {{retain.option}} », pas « {{distractors[0]}} ».
  - stem: What will the man do before deciding?
    correct: '{{decision.option}}'
    distractorsFrom: decision.option
    explanation: Il veut d’abord **« {{decision.said}} »**, donc « {{decision.option}} ». Il ne prévoit pas « {{distractors[0]}} ».
