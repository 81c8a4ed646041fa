exam: TOEIC
part: '3'
templates:
- id: p3-hiring-job-interview
  variantCount: 20
  parameters:
    role:
      columns: [said, option]
      rows:
      - creating logos and posters for our clients | Graphic designer
      - greeting visitors and answering the phone | Receptionist
      - preparing our monthly financial statements | Accountant
      - turning our manuals into German and Italian | Translator
      - running experiments on our new formulas | Laboratory technician
    motive:
      columns: [said, option]
      rows:
      - I spend three hours a day getting to work and back | He wants a shorter commute.
      - there's no way to move up where I am | He wants to advance.
      - my employer is shutting down in March | His company is closing.
      - I'm only given twenty hours a week | He wants full-time work.
      - my contract was just for one year | His position is temporary.
    next:
      columns: [said, option]
      rows:
      - show you around the building | Take a tour
      - give you a short written exercise | Complete a test
      - introduce you to the people you'd work with | Meet some employees
      - play you a short film about our history | Watch a video
      - go over the pay and vacation with you | Discuss compensation
  script: |
    W: Thanks for coming in, Mr. Bassett. As you know, the person we hire will be {{role.said}}. Your résumé shows that you've done very similar work.
    M: That's right, and I've really enjoyed it. My colleagues have taught me a great deal.
    W: So may I ask why you're looking for something new?
    M: To be honest, {{motive.said}}. And I've heard very good things about the way you treat your staff.
    W: I'm glad to hear that. I have several more questions, but before we get to them, I'd like to {{next.said}}.
    M: Of course. I've kept the whole morning free.
  questions:
  - stem: What position is the man applying for?
    correct: '{{role.option}}'
    distractorsFrom: role.option
    explanation: La mission **« {{role.said}} »** définit le poste « {{role.option}} », et non « {{distractors[0]}} ».
  - stem: Why is the man looking for a new job?
    correct: '{{motive.option}}'
    distractorsFrom: motive.option
    explanation: Tu déduis sa motivation de **« {{motive.said}} »**. Rien ne permet de dire « {{distractors[0]}} »
  - stem: What will the man most likely do next?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: La recruteuse veut d’abord **« {{next.said}} »**. Il va donc « {{next.option}} », et non « {{distractors[0]}} ».
- id: p3-hiring-candidate-debate
  variantCount: 20
  parameters:
    strength:
      columns: [said, option]
      rows:
      - she's fluent in Spanish, Arabic and Mandarin | Her language skills
      - she's been in charge of a team of thirty | Her management experience
      - she has a doctorate from a top university | Her education
      - she knows just about every buyer in the industry | Her business contacts
      - her former bosses wrote such glowing letters | Her references
    doubt:
      columns: [said, option]
      rows:
      - she's asking for more than we planned to pay | She wants a high salary.
      - she couldn't join us until September | She is not available soon.
      - she's had five employers in four years | She changes jobs often.
      - she told us she won't go on business trips | She is unwilling to travel.
      - she's never worked with our software | She lacks a technical skill.
    step:
      columns: [said, option]
      rows:
      - have her come back and talk to us again | Hold a second interview
      - see what the company president thinks | Consult an executive
      - leave the ad up for one more week | Extend a search
      - give her a sample project to work on | Assign a trial task
      - reread the other applicants' files | Review some applications
  script: |
    W: Well, that was the last of today's interviews. What did you both think of Ms. Albright?
    M: She's my first choice. What impressed me most is that {{strength.said}}. None of the others came close.
    M2: I liked her too, but one thing bothers me. You'll remember that {{doubt.said}}.
    M: That's true, but we're never going to find someone who's perfect in every way.
    W: It's an important position, and I don't want to rush. Before we make an offer, let's {{step.said}}.
    M2: That sounds sensible. I'll make the arrangements as soon as I'm back at my desk.
  questions:
  - stem: What impressed one of the men about Ms. Albright?
    correct: '{{strength.option}}'
    distractorsFrom: strength.option
    explanation: L’atout cité, **« {{strength.said}} »**, relève de « {{strength.option}} » et non de « {{distractors[0]}} ».
  - stem: What concern is raised about Ms. Albright?
    correct: '{{doubt.option}}'
    distractorsFrom: doubt.option
    explanation: La réponse reformule la réserve **« {{doubt.said}} »**. Personne ne dit « {{distractors[0]}} »
  - stem: What do the speakers decide to do?
    correct: '{{step.option}}'
    distractorsFrom: step.option
    explanation: La proposition acceptée est **« {{step.said}} »**, soit « {{step.option}} », pas « {{distractors[0]}} ».
- id: p3-hiring-offer-call
  variantCount: 20
  parameters:
    question:
      columns: [said, option]
      rows:
      - how many days I could take off each year | Vacation time
      - whether doctor's bills are covered | Health insurance
      - whether you'd help pay for my move | Relocation costs
      - whether I could do some days from home | Remote work
      - who I'd be reporting to | Her supervisor
    delay:
      columns: [said, option]
      rows:
      - I've promised to show my replacement how everything works | She must train someone.
      - I'm having an operation on my knee | She is having surgery.
      - I still have my last exams to take | She is finishing her studies.
      - I've already paid for a cruise | She has a trip planned.
      - I'm still waiting for my work visa | She needs an official document.
    send:
      columns: [said, option]
      rows:
      - the number of the account your pay should go into | Her bank details
      - a copy of your diploma | Proof of a degree
      - a head shot for your badge | A photograph
      - the name of someone to call if you're ever taken ill | An emergency contact
      - your measurements for the company jacket | Her uniform size
  script: |
    M: Ms. Ferreira? This is Alan Whitcombe at Stratton Engineering. I'm delighted to tell you that we'd like to offer you the position.
    W: That's wonderful news! Before I accept, could you tell me {{question.said}}?
    M: It's all explained in the letter I'm about to e-mail, and I think you'll be pleased. Could you start on the first of next month?
    W: The fifteenth would be better, if that's possible. You see, {{delay.said}}.
    M: The fifteenth is fine. When you reply to the letter, please include {{send.said}}, so that we can complete your file.
  questions:
  - stem: What does the woman ask about?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Elle veut savoir **« {{question.said}} »**. Le sujet est donc « {{question.option}} », pas « {{distractors[0]}} ».
  - stem: Why does the woman want to start later?
    correct: '{{delay.option}}'
    distractorsFrom: delay.option
    explanation: La réponse résume son explication, **« {{delay.said}} »**. Elle n’invoque pas « {{distractors[0]}} »
  - stem: What is the woman asked to provide?
    correct: '{{send.option}}'
    distractorsFrom: send.option
    explanation: Elle doit joindre **« {{send.said}} »**, soit « {{send.option}} », et non « {{distractors[0]}} ».
- id: p3-hiring-career-fair
  variantCount: 20
  parameters:
    industry:
      columns: [said, option]
      rows:
      - We build wind farms and solar plants | Energy
      - We develop vaccines and painkillers | Pharmaceuticals
      - We put out novels and school textbooks | Publishing
      - We put up bridges and office towers | Construction
      - We design and sell coats and dresses | Fashion
    perk:
      columns: [said, option]
      rows:
      - we give you an apartment for the summer | Housing is provided.
      - you spend a month at one of our foreign offices | It includes time abroad.
      - a senior employee coaches you one-on-one | Each intern has a mentor.
      - you switch to a different team every two weeks | It covers several departments.
      - most people are hired for good afterward | It often leads to a job.
    advice:
      columns: [said, option]
      rows:
      - get your application in this week | Applying promptly
      - cut your résumé down to one page | Shortening a document
      - come to the talk we're giving at three | Attending a presentation
      - ask a professor to write in support of you | Getting a recommendation
      - chat with someone who did it last year | Speaking to a former intern
  script: |
    M: Hi. I've been walking around the career fair all morning, but I don't think I've heard of Valtera before. What does your company do?
    W: {{industry.said}}. We're here today to find students for our summer internship program.
    M: That's just the field I'm hoping to get into. How is your program different from the others?
    W: Well, the thing people like best is that {{perk.said}}.
    M: That sounds great. Here's my résumé. I imagine there's a lot of competition, though.
    W: There is. We only take twelve people. If you want to improve your chances, you should {{advice.said}}.
  questions:
  - stem: What industry does the woman work in?
    correct: '{{industry.option}}'
    distractorsFrom: industry.option
    explanation: L’activité **« {{industry.said}} »** relève du secteur « {{industry.option}} », et non « {{distractors[0]}} ».
    difficulty: 1
  - stem: What does the woman say about the internship program?
    correct: '{{perk.option}}'
    distractorsFrom: perk.option
    explanation: La réponse reformule l’avantage **« {{perk.said}} »**. Elle ne dit pas « {{distractors[0]}} »
  - stem: What does the woman recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Elle conseille de **« {{advice.said}} »**, soit « {{advice.option}} », pas « {{distractors[0]}} ».
- id: p3-hiring-training-schedule
  variantCount: 20
  parameters:
    session:
      columns: [said, option]
      rows:
      - speaking in front of an audience | On Monday
      - organizing my day more efficiently | On Tuesday
      - working with formulas and tables on the computer | On Wednesday
      - helping someone who's been injured | On Thursday
      - getting better deals from suppliers | On Friday
    trainer:
      columns: [said, option]
      rows:
      - she was on our own staff until last year | She is a former employee.
      - she has three best sellers to her name | She is a successful author.
      - she's flying in all the way from New Zealand | She is coming from overseas.
      - she has her own weekly show on the radio | She hosts a program.
      - she lectures at the state university | She is a professor.
    signup:
      columns: [said, option]
      rows:
      - fill in the form on the staff website | By registering online
      - add your name to the sheet by the elevator | By signing a list
      - give the training office a ring | By making a phone call
      - have your boss put your name forward | By asking a manager
      - answer the message I sent this morning | By replying to an e-mail
  passage: |
    | Day | Workshop |
    | --- | --- |
    | Monday | Public Speaking |
    | Tuesday | Time Management |
    | Wednesday | Spreadsheets |
    | Thursday | First Aid |
    | Friday | Negotiation |
  script: |
    W: Have you seen the schedule for next week's workshops, Felix? Everyone is expected to attend one of them.
    M: I'm looking at it now. What I'd most like to get better at is {{session.said}}, so it's an easy choice. Who's leading them?
    W: Dr. Imani Cole is doing all five. We're lucky to have her. Did you know {{trainer.said}}?
    M: No, I didn't. Then the sessions will probably fill up quickly. How do I reserve a place?
    W: You just {{signup.said}}. I'd do it today if I were you, since there are only fifteen seats in the room.
  questions:
  - stem: Look at the graphic. When will the man most likely attend a workshop?
    correct: '{{session.option}}'
    distractorsFrom: session.option
    explanation: Il veut progresser en **« {{session.said}} »**, thème que le tableau place « {{session.option}} ». L’atelier prévu « {{distractors[0]}} » traite d’autre chose.
    difficulty: 3
  - stem: What does the woman say about Dr. Cole?
    correct: '{{trainer.option}}'
    distractorsFrom: trainer.option
    explanation: La réponse reformule **« {{trainer.said}} »**. Rien n’indique « {{distractors[0]}} »
  - stem: How can the man reserve a place?
    correct: '{{signup.option}}'
    distractorsFrom: signup.option
    explanation: Il suffit de **« {{signup.said}} »**, donc « {{signup.option}} » et non « {{distractors[0]}} ».
- id: p3-hiring-annual-review
  variantCount: 20
  parameters:
    success:
      columns: [said, option]
      rows:
      - you brought in eleven new accounts | Attracting clients
      - you saved us forty thousand dollars on shipping | Reducing expenses
      - you took such good care of our new hires | Supporting new staff
      - you put together that wonderful sales conference | Organizing an event
      - you completely rebuilt our online store | Redesigning a website
    improve:
      columns: [said, option]
      rows:
      - you often turn up after meetings have begun | Being punctual
      - you try to do everything yourself | Delegating tasks
      - your reports tend to go on for too many pages | Writing concisely
      - people wait days for you to answer their e-mails | Responding promptly
      - you hardly ever give your opinion in discussions | Sharing her views
    goal:
      columns: [said, option]
      rows:
      - spend some time at our Tokyo office | Work overseas
      - have a team of my own | Become a supervisor
      - study for a master's in the evenings | Continue her education
      - go down to four days a week | Reduce her hours
      - move across to the research division | Change departments
  script: |
    M: Have a seat, Yasmin. Overall, you've had an excellent year. I was especially pleased that {{success.said}}.
    W: Thank you. It was a lot of work, but I enjoyed it. Is there anything I should be doing differently?
    M: Just one thing. I've noticed that {{improve.said}}.
    W: I can't argue with that. I'll make a real effort from now on.
    M: I'm sure you will. Now, let's look ahead. Is there anything in particular that you're hoping for next year?
    W: Actually, yes. I'd really like to {{goal.said}}, if the company would support that.
  questions:
  - stem: What does the man praise the woman for?
    correct: '{{success.option}}'
    distractorsFrom: success.option
    explanation: Il salue le fait que **« {{success.said}} »**, soit « {{success.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman need to work on?
    correct: '{{improve.option}}'
    distractorsFrom: improve.option
    explanation: Le reproche **« {{improve.said}} »** montre ce qui lui manque, « {{improve.option}} ». Il ne vise pas « {{distractors[0]}} ».
    difficulty: 3
  - stem: What does the woman hope to do next year?
    correct: '{{goal.option}}'
    distractorsFrom: goal.option
    explanation: Elle aimerait **« {{goal.said}} »**, c’est-à-dire « {{goal.option}} », pas « {{distractors[0]}} ».
- id: p3-hiring-few-applicants
  variantCount: 20
  parameters:
    staff:
      columns: [said, option]
      rows:
      - people to take our trucks across the country | Drivers
      - people to watch the building at night | Security guards
      - people to prepare meals in the cafeteria | Cooks
      - people to service our engines | Mechanics
      - people to work the checkouts | Cashiers
    cause:
      columns: [said, option]
      rows:
      - we're asking for ten years of experience | The requirements are too strict.
      - other firms offer four dollars more an hour | The pay is too low.
      - there's no bus that comes out this far | The site is hard to reach.
      - our form takes over an hour to fill in | The application is too long.
      - nobody wants to work every weekend | The schedule is unattractive.
    idea:
      columns: [said, option]
      rows:
      - reward employees who bring in a friend | Offering referral bonuses
      - let a recruitment firm do the searching | Using an agency
      - invite the public in to look around | Holding an open house
      - film our staff talking about their work | Making a video
      - call some of the people who used to work here | Contacting former employees
  script: |
    W: How's the search going, Greg? By the start of next month, we need six more {{staff.said}}.
    M: Not well, I'm afraid. The advertisement has been up for three weeks, and we've only had two replies.
    W: Only two? Last year we had dozens. What do you think is putting people off?
    M: If you ask me, it's because {{cause.said}}.
    W: You may be right, but that's not something I can change overnight. In the meantime, we could {{idea.said}}.
    M: It's worth a try. I'll work out what that would involve and get back to you tomorrow morning.
  questions:
  - stem: What kind of workers does the company need?
    correct: '{{staff.option}}'
    distractorsFrom: staff.option
    explanation: La périphrase **« {{staff.said}} »** désigne des « {{staff.option}} », pas des « {{distractors[0]}} ».
    difficulty: 1
  - stem: According to the man, why have few people applied?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: Selon lui, **« {{cause.said}} »**, ce que la réponse résume. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman suggest?
    correct: '{{idea.option}}'
    distractorsFrom: idea.option
    explanation: Elle propose **« {{idea.said}} »**, soit « {{idea.option}} », et non « {{distractors[0]}} ».
- id: p3-hiring-payslip-error
  variantCount: 20
  parameters:
    missing:
      columns: [said, option]
      rows:
      - the twelve extra hours I worked | Overtime pay
      - the money I spent on trains and hotels | Travel expenses
      - the increase I was promised in January | A salary raise
      - my percentage on the cars I sold | A sales commission
      - the cost of the evening course I took | A tuition refund
    cause:
      columns: [said, option]
      rows:
      - your manager never signed off on it | An approval was not given.
      - it went to another employee with your last name | Two people were confused.
      - the paperwork reached us two days too late | A deadline was missed.
      - some records vanished when we changed software | Some data were lost.
      - someone typed your staff number incorrectly | An ID was entered wrongly.
    when:
      columns: [said, option]
      rows:
      - before you go home this evening | Later today
      - first thing in the morning | Tomorrow
      - the day after tomorrow | In two days
      - seven days from now | In a week
      - with your pay thirty days from now | In a month
  script: |
    M: Hi, is this the payroll office? I've just looked at my pay statement, and it doesn't seem to include {{missing.said}}.
    W: Let me bring up your file. What's your name, please?
    M: Andre Silva. I work at the Eastside branch.
    W: Here it is. Ah, I can see what happened. It looks as though {{cause.said}}. I'm sorry about that. It's certainly not your fault.
    M: That's a relief. Is there anything I need to do? I was counting on that money.
    W: No, I'll take care of it myself. It'll be in your account {{when.said}}.
  questions:
  - stem: What is missing from the man's pay?
    correct: '{{missing.option}}'
    distractorsFrom: missing.option
    explanation: Il manque **« {{missing.said}} »**, autrement dit « {{missing.option}} », et non « {{distractors[0]}} ».
  - stem: What caused the problem?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: La réponse reformule **« {{cause.said}} »**. Elle ne constate pas « {{distractors[0]}} »
  - stem: When will the man receive the money?
    correct: '{{when.option}}'
    distractorsFrom: when.option
    explanation: Le versement arrivera **« {{when.said}} »**, donc « {{when.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
- id: p3-hiring-transfer-decision
  variantCount: 20
  parameters:
    mission:
      columns: [said, option]
      rows:
      - get our new store there up and running | Open a retail location
      - teach the local team our methods | Train some employees
      - find out what shoppers there want | Conduct market research
      - take charge of the factory | Manage a plant
      - replace all the office's computers and servers | Upgrade some technology
    hesitation:
      columns: [said, option]
      rows:
      - my kids would have to change schools | Her children's education
      - I don't speak a word of Portuguese | A language barrier
      - rents there are twice what I pay now | The cost of housing
      - I can't stand hot, humid weather | The local climate
      - my husband would have to give up his job | Her spouse's career
    advice:
      columns: [said, option]
      rows:
      - go and spend a week there first | Making a short visit
      - talk to Ingrid, who worked there for years | Consulting a colleague
      - ask for another month to make up your mind | Requesting more time
      - write down all the pros and cons | Making a list
      - see if they'll offer you more money | Negotiating her pay
  script: |
    M: I hear you've been offered a transfer to Brazil, Claire. Congratulations! What would you be doing there?
    W: Thanks. They want me to {{mission.said}}. It would be for two years, starting in August.
    M: That's a big step up. You don't sound very excited, though.
    W: Oh, the work itself really appeals to me. It's just that {{hesitation.said}}. I keep changing my mind, and I've hardly slept all week.
    M: I felt the same way before I came here from Dublin. Why don't you {{advice.said}}? That's what helped me.
    W: You know, I think I will.
  questions:
  - stem: What has the woman been asked to do in Brazil?
    correct: '{{mission.option}}'
    distractorsFrom: mission.option
    explanation: Sa mission serait **« {{mission.said}} »**, soit « {{mission.option}} », et non « {{distractors[0]}} ».
  - stem: What is the woman concerned about?
    correct: '{{hesitation.option}}'
    distractorsFrom: hesitation.option
    explanation: « It's just that » annonce son frein, **« {{hesitation.said}} »**, donc « {{hesitation.option}} » et non « {{distractors[0]}} ».
  - stem: What does the man recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Il conseille **« {{advice.said}} »**, ce qui revient à « {{advice.option}} », pas à « {{distractors[0]}} ».
- id: p3-hiring-orientation-plan
  variantCount: 20
  parameters:
    feedback:
      columns: [said, option]
      rows:
      - it dragged on for far too many hours | It was too long.
      - they just sat and listened the whole time | It was not interactive.
      - the slides described rules we dropped years ago | It was out of date.
      - they couldn't follow all the engineering terms | It was too technical.
      - there were so many people that some had to stand | It was overcrowded.
    meaning:
      columns: [said, option]
      rows:
      - I still need someone to take pictures on the day | To volunteer as a photographer
      - I still need someone to show them around the site | To volunteer to lead a tour
      - I still need someone to explain the pension plan | To volunteer to present a benefit
      - I still need someone to set up their laptops | To volunteer to prepare computers
      - I still need someone to organize the lunch | To volunteer to arrange a meal
    gift:
      columns: [said, option]
      rows:
      - a sweatshirt with our logo on it | An item of clothing
      - a little cactus for their desk | A plant
      - a month's free travel on the subway | A transit pass
      - a copy of our founder's life story | A book
      - a steel bottle to keep their coffee hot | A drink container
  script: |
    W: I'm planning next month's orientation for new employees, and I want it to be better than the last one. People complained that {{feedback.said}}.
    M: Yes, I heard that too. How are the preparations going?
    W: Pretty well, on the whole. But {{meaning.said}}.
    M: You know, I did that all the time at my last company.
    W: Really? Then I'll put your name down. Thank you! Oh, and this time everyone will be getting {{gift.said}} as a welcome present.
    M: That's a nice touch. All I got on my first day was a pile of forms.
  questions:
  - stem: What was the complaint about the last orientation?
    correct: '{{feedback.option}}'
    distractorsFrom: feedback.option
    explanation: La réponse résume la critique **« {{feedback.said}} »**. Personne n’a dit « {{distractors[0]}} »
  - stem: Why does the man say, "I did that all the time at my last company"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Il offre son aide en réponse à **« {{meaning.said}} »**. « That » renvoie à cette tâche, pas à « {{distractors[0]}} ».
    difficulty: 3
  - stem: What will new employees receive?
    correct: '{{gift.option}}'
    distractorsFrom: gift.option
    explanation: Le cadeau est **« {{gift.said}} »**, donc « {{gift.option}} » et non « {{distractors[0]}} ».
