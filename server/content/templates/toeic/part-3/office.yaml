exam: TOEIC
part: '3'
templates:
- id: p3-office-printer-fault
  variantCount: 20
  parameters:
    document:
      columns: [said, option]
      rows:
      - the agreements our new clients have to sign | Some contracts
      - the questionnaires about staff satisfaction | Some surveys
      - the list of topics for the board meeting | An agenda
      - the operating instructions for our new scanners | A manual
      - this month's bills for our customers | Some invoices
    fault:
      columns: [said, option]
      rows:
      - the sheets keep getting stuck inside | It jams repeatedly.
      - the text is almost too pale to read | Its printing is faint.
      - it switches itself off after a few pages | It loses power.
      - it takes two minutes to do each page | It runs slowly.
      - it won't accept my personal code | It rejects a password.
    offer:
      columns: [said, option]
      rows:
      - get someone from the repair company to come over | Call a technician
      - take your file to the copy shop across the street | Visit a nearby business
      - put a sign up so nobody else tries it | Post a notice
      - let your manager know you'll be a bit late | Speak to a supervisor
      - search the manufacturer's website for a solution | Look for help online
  script: |
    M: You've been standing at that printer for quite a while, Nadia. Is everything all right?
    W: Not really. I'm trying to print {{document.said}}, but {{fault.said}}.
    M: Again? The same thing happened to me last Thursday. When do you need everything ready?
    W: By eleven, and I still have two other jobs to finish before then. I really didn't need this today.
    M: Well, my morning is fairly quiet. I could {{offer.said}}, if you like.
    W: Would you? That would be one less thing to worry about. Thanks a lot, Stephen.
  questions:
  - stem: What is the woman trying to print?
    correct: '{{document.option}}'
    distractorsFrom: document.option
    explanation: Elle décrit le document sans le nommer, **« {{document.said}} »**, soit « {{document.option}} ». Rien n’évoque « {{distractors[0]}} ».
  - stem: What is wrong with the printer?
    correct: '{{fault.option}}'
    distractorsFrom: fault.option
    explanation: La panne suit « but », **« {{fault.said}} »**, ce que la réponse résume. Elle ne signale pas « {{distractors[0]}} »
  - stem: What does the man offer to do?
    correct: '{{offer.option}}'
    distractorsFrom: offer.option
    explanation: Repère l’offre **« I could {{offer.said}} »**, reformulée par « {{offer.option}} ». Il ne propose pas « {{distractors[0]}} ».
- id: p3-office-room-swap
  variantCount: 20
  parameters:
    event:
      columns: [said, option]
      rows:
      - meeting three people who applied for the analyst job | Interviewing candidates
      - teaching the interns to use our database | Leading a training session
      - working out next year's spending with my team | Planning a budget
      - showing some buyers how our new tablet works | Demonstrating a product
      - throwing a little goodbye party for Martin | Hosting a celebration
    reason:
      columns: [said, option]
      rows:
      - there aren't enough seats in mine | It is too small.
      - you can hear all the street drilling from mine | It is too noisy.
      - the heating in mine has stopped working | It is too cold.
      - half the lights in mine are out | It is too dark.
      - mine is way over in the other building | It is too far away.
    request:
      columns: [said, option]
      rows:
      - put the change in the online calendar | Update a schedule
      - e-mail my group so they know where to go | Notify some colleagues
      - drop the key off at reception afterward | Return an item
      - put the tables back as you found them | Rearrange some furniture
      - be out of there by four at the latest | Finish by a certain time
  script: |
    W: Owen, I see you've reserved the Maple Room for tomorrow afternoon. Is there any chance we could trade?
    M: Possibly. What do you need it for?
    W: I'm {{event.said}}. I did book a room, but {{reason.said}}.
    M: I see. Well, my group only needs about ten minutes, so we can manage just about anywhere. Go ahead and take it. Could you just {{request.said}}?
    W: Of course. Thanks so much. I've asked four other people already, and I was starting to run out of ideas. I owe you a favor.
  questions:
  - stem: What will the woman be doing tomorrow?
    correct: '{{event.option}}'
    distractorsFrom: event.option
    explanation: Elle annonce **« I'm {{event.said}} »**, c’est-à-dire « {{event.option}} », et non « {{distractors[0]}} ».
  - stem: What does the woman say about the room she booked?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: Tu déduis le défaut de sa salle de **« {{reason.said}} »**. Rien ne permet de dire « {{distractors[0]}} »
  - stem: What does the man ask the woman to do?
    correct: '{{request.option}}'
    distractorsFrom: request.option
    explanation: Sa seule condition est **« {{request.said}} »**, soit « {{request.option}} ». Il ne demande pas « {{distractors[0]}} ».
- id: p3-office-return-from-leave
  variantCount: 20
  parameters:
    absence:
      columns: [said, option]
      rows:
      - I was relaxing on a beach with my family | He was on vacation.
      - I was stuck in bed with the flu | He was ill.
      - I was taking a course in project management | He was in training.
      - I was settling into my new apartment | He was moving house.
      - I was calling on customers up north | He was visiting clients.
    news:
      columns: [said, option]
      rows:
      - we're joining forces with Halden Group to form one company | A merger is planned.
      - our director is ending her career in June | An executive will retire.
      - we were named the region's best employer | An award was won.
      - we're getting a second office, in Lisbon | A branch will open.
      - everyone's pay is going up three percent | Salaries will increase.
    next:
      columns: [said, option]
      rows:
      - get myself a sandwich | Buy some food
      - listen to all my voice mail | Check his messages
      - pick up my replacement badge | Collect an ID card
      - clear the boxes off my desk | Tidy his work area
      - say hello to the new assistant | Greet a coworker
  script: |
    W: Victor, there you are! I didn't see you at all last week.
    M: No, {{absence.said}}. I've only just walked in. Did I miss anything important?
    W: You certainly did. At Friday's staff meeting, they announced that {{news.said}}.
    M: Really? I had no idea. It seems things only happen around here when I'm away. How did people react?
    W: There were a lot of questions. I wrote down the answers, if you'd like to go through them together.
    M: I would, but give me a quarter of an hour. First I have to {{next.said}}.
  questions:
  - stem: Why was the man away?
    correct: '{{absence.option}}'
    distractorsFrom: absence.option
    explanation: Il justifie son absence par **« {{absence.said}} »**, ce que la réponse résume. Cela exclut « {{distractors[0]}} »
  - stem: What news does the woman share?
    correct: '{{news.option}}'
    distractorsFrom: news.option
    explanation: La réponse reformule l’annonce **« {{news.said}} »**. Personne n’a annoncé « {{distractors[0]}} »
  - stem: What will the man do next?
    correct: '{{next.option}}'
    distractorsFrom: next.option
    explanation: Le mot « first » signale l’action immédiate, **« {{next.said}} »**, donc « {{next.option}} » et non « {{distractors[0]}} ».
- id: p3-office-slide-feedback
  variantCount: 20
  parameters:
    audience:
      columns: [said, option]
      rows:
      - people who might put money into our company | Potential investors
      - reporters from the national papers | Journalists
      - everyone who joined the firm this month | New employees
      - the mayor and her council | City officials
      - a class from the business school | University students
    praise:
      columns: [said, option]
      rows:
      - the graphs are really easy to understand | The clear charts
      - the funny story at the start made me laugh | The humorous opening
      - those pictures of the factory are beautiful | The photographs
      - the comments from our buyers are very convincing | The customer quotations
      - the recap on the last slide is excellent | The final summary
    advice:
      columns: [said, option]
      rows:
      - cut about ten minutes from it | Shortening a talk
      - make the letters a lot bigger | Enlarging some text
      - run through it aloud a few times | Rehearsing in advance
      - give people something on paper to take home | Preparing handouts
      - bring along a few of our products | Showing some samples
  script: |
    W: Did either of you get a chance to look at my slides? On Wednesday, I'm presenting to {{audience.said}}.
    M: I read them on the train this morning. I have to say, {{praise.said}}.
    W: Oh, good. That part took me ages. What about you, Karim? Please be honest.
    M2: It's a strong presentation overall. If I were you, though, I'd {{advice.said}}. That made a big difference when I spoke last year.
    W: I hadn't thought of that. I have some free time tomorrow, so I'll see what I can do.
  questions:
  - stem: Who will attend the woman's presentation?
    correct: '{{audience.option}}'
    distractorsFrom: audience.option
    explanation: Elle parlera devant **« {{audience.said}} »**, autrement dit « {{audience.option}} », et non « {{distractors[0]}} ».
  - stem: What does one of the men especially like?
    correct: '{{praise.option}}'
    distractorsFrom: praise.option
    explanation: Le compliment **« {{praise.said}} »** porte sur « {{praise.option}} ». Personne ne commente « {{distractors[0]}} ».
  - stem: What does Karim recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Après « If I were you » vient le conseil **« {{advice.said}} »**, soit « {{advice.option}} » et non « {{distractors[0]}} ».
- id: p3-office-supply-order
  variantCount: 20
  parameters:
    item:
      columns: [said, option]
      rows:
      - pens and pencils | Writing tools
      - envelopes and stamps | Mailing supplies
      - tea and coffee | Hot beverages
      - soap and disinfectant spray | Cleaning products
      - keyboards and mice | Computer accessories
    change:
      columns: [said, option]
      rows:
      - the old one kept putting its prices up | It became too expensive.
      - the old one never delivered on time | Its shipments were late.
      - the old one shut down for good | It went out of business.
      - the old one kept sending things we hadn't asked for | It mixed up orders.
      - the old one's staff were so rude on the phone | Its employees were impolite.
    need:
      columns: [said, option]
      rows:
      - your boss's signature | A manager's approval
      - the exact number you want | A precise quantity
      - the name of the manufacturer you prefer | A brand name
      - the day you need everything by | A delivery deadline
      - the number of your team's budget account | A billing code
  script: |
    M: Hi, Paula. Are you still in charge of ordering for the office? We're almost out of {{item.said}} on the third floor.
    W: I am, but it may take a little longer than usual. We've just switched suppliers because {{change.said}}.
    M: I didn't know that. Does that mean there's a different procedure now?
    W: It's mostly the same. You fill out the request form on the staff website. Just make sure it includes {{need.said}}, or I won't be able to process it.
    M: All right. That sounds simple enough to me. You'll have it before lunch.
  questions:
  - stem: What does the man need?
    correct: '{{item.option}}'
    distractorsFrom: item.option
    explanation: Il manque de **« {{item.said}} »**, qui relèvent de la catégorie « {{item.option}} » et non de « {{distractors[0]}} ».
  - stem: What does the woman say about the previous supplier?
    correct: '{{change.option}}'
    distractorsFrom: change.option
    explanation: Dans **« {{change.said}} »**, « the old one » désigne l’ancien fournisseur, et la réponse reformule ce motif. Elle ne dit pas « {{distractors[0]}} »
  - stem: What must be included on a form?
    correct: '{{need.option}}'
    distractorsFrom: need.option
    explanation: Elle exige **« {{need.said}} »**, soit « {{need.option}} ». Elle ne réclame pas « {{distractors[0]}} ».
- id: p3-office-deadline-extension
  variantCount: 20
  parameters:
    report:
      columns: [said, option]
      rows:
      - how much electricity our buildings consume | Energy use
      - why so many people are leaving the company | Staff turnover
      - what rival firms are charging | Competitors' prices
      - how to prevent accidents in the warehouse | Workplace safety
      - whether we should start selling abroad | Overseas expansion
    delay:
      columns: [said, option]
      rows:
      - my laptop crashed and wiped out two chapters | He lost some work.
      - the regional offices haven't sent me their figures | He is waiting for data.
      - I've been doing Lena's job while she's away | He is covering for a colleague.
      - I've discovered that several totals are wrong | He found some errors.
      - I was called away to our Denver site for a week | He had to travel.
    response:
      columns: [said, option]
      rows:
      - ask one of the interns to give you a hand | Assign an assistant
      - move our review to the following week | Postpone a meeting
      - write the opening section myself | Draft an introduction
      - send you last year's version to use as a model | Provide an example
      - explain the situation to the vice president | Talk to an executive
  script: |
    W: Daniel, how's the report on {{report.said}} coming along? I was hoping to read it this Friday.
    M: I've been meaning to talk to you about that. I'm afraid I'm behind, because {{delay.said}}.
    W: I wish you'd told me sooner. I could have planned around it. How much is left to do?
    M: About a third of it. I could rush, but I don't think either of us would be happy with the result.
    W: No, it has to be accurate. Here's what I'll do. I'll {{response.said}}. Just keep me informed from now on.
  questions:
  - stem: What is the man's report about?
    correct: '{{report.option}}'
    distractorsFrom: report.option
    explanation: Le rapport porte sur **« {{report.said}} »**, donc sur « {{report.option}} » et non sur « {{distractors[0]}} ».
  - stem: Why is the man behind schedule?
    correct: '{{delay.option}}'
    distractorsFrom: delay.option
    explanation: La réponse résume la cause donnée après « because », **« {{delay.said}} »**. Il n’invoque pas « {{distractors[0]}} »
  - stem: What does the woman say she will do?
    correct: '{{response.option}}'
    distractorsFrom: response.option
    explanation: Elle s’engage par **« I'll {{response.said}} »**, soit « {{response.option}} ». Elle ne promet pas « {{distractors[0]}} ».
- id: p3-office-remote-work
  variantCount: 20
  parameters:
    benefit:
      columns: [said, option]
      rows:
      - not sitting in traffic for two hours | Avoiding a commute
      - being able to focus without interruptions | Concentrating more easily
      - seeing more of my children | Having more family time
      - not paying for lunch in town | Spending less money
      - going for a run in the middle of the day | Getting more exercise
    concern:
      columns: [said, option]
      rows:
      - my connection drops several times a day | His Internet is unreliable.
      - I get lonely with nobody to talk to | He feels isolated.
      - I have nowhere to put a desk | His home lacks space.
      - the files I handle can't leave this building | His work is confidential.
      - I have to greet customers here every day | He meets clients in person.
    event:
      columns: [said, option]
      rows:
      - they're sending everyone a questionnaire | A survey will be distributed.
      - an outside expert is coming to advise us | A consultant will visit.
      - the directors are taking a final vote | A decision will be made.
      - the sales team starts testing the arrangement | A trial will begin.
      - the detailed rules are going up on the website | Guidelines will be published.
  script: |
    M: Have you heard that the company might let us work from home three days a week?
    W: Yes, and I really hope it happens. I did that at my last job, and the best part was {{benefit.said}}.
    M: I can see the appeal, but I doubt it would suit me. The trouble is that {{concern.said}}.
    W: Well, as far as I know, nobody would be forced to do it. Anyway, we'll know more soon. Next Monday, {{event.said}}.
    M: That's sooner than I expected. They must be really serious about it this time.
  questions:
  - stem: What did the woman like about working from home?
    correct: '{{benefit.option}}'
    distractorsFrom: benefit.option
    explanation: Pour elle, le mieux était **« {{benefit.said}} »**, soit « {{benefit.option}} ». Elle ne cite pas « {{distractors[0]}} ».
  - stem: Why is the man doubtful about working from home?
    correct: '{{concern.option}}'
    distractorsFrom: concern.option
    explanation: Son objection, **« {{concern.said}} »**, est reformulée dans la réponse. Il ne dit rien de tel que « {{distractors[0]}} »
  - stem: What will happen next Monday?
    correct: '{{event.option}}'
    distractorsFrom: event.option
    explanation: Après « Next Monday », tu entends **« {{event.said}} »**, que la réponse reformule. Rien n’annonce « {{distractors[0]}} »
- id: p3-office-visitor-directory
  variantCount: 20
  parameters:
    firm:
      columns: [said, option]
      rows:
      - Arlow Partners | The second floor
      - Benwick Group | The third floor
      - Corvin Associates | The fourth floor
      - Delmont Services | The fifth floor
      - Everly Limited | The sixth floor
    purpose:
      columns: [said, option]
      rows:
      - to drop off these two parcels | To make a delivery
      - to talk to them about a position I applied for | To attend an interview
      - to fix one of their copiers | To repair some equipment
      - to take portraits of their staff | To shoot some photographs
      - to give their managers a Spanish lesson | To teach a class
    rule:
      columns: [said, option]
      rows:
      - let me see your driver's license or passport | Show identification
      - write your name in this book | Sign a register
      - clip this pass to your jacket | Wear a badge
      - take a seat until someone comes down for you | Wait for an escort
      - move your car away from the entrance | Park somewhere else
  passage: |
    | Company | Floor |
    | --- | --- |
    | Arlow Partners | 2 |
    | Benwick Group | 3 |
    | Corvin Associates | 4 |
    | Delmont Services | 5 |
    | Everly Limited | 6 |
  script: |
    W: Good morning, and welcome to Linden Tower. How can I help you?
    M: Hello. One of the companies here is expecting me at ten. I've come {{purpose.said}}. Last time they were on the ground floor, but that office seems to be empty now.
    W: Yes, several tenants moved during the renovation. Which company is it?
    M: {{firm.said}}.
    W: You'll find them on the new directory, right behind me. Before you go up, though, I'll have to ask you to {{rule.said}}.
    M: No problem. I'm a few minutes early anyway, so there's no hurry. Thanks for your help.
  questions:
  - stem: Why has the man come to the building?
    correct: '{{purpose.option}}'
    distractorsFrom: purpose.option
    explanation: Il vient **« {{purpose.said}} »**, c’est-à-dire « {{purpose.option}} », et non « {{distractors[0]}} ».
  - stem: Look at the graphic. Which floor will the man go to?
    correct: '{{firm.option}}'
    distractorsFrom: firm.option
    explanation: Il cherche **{{firm.said}}**, que le tableau place à « {{firm.option}} ». Une autre société occupe « {{distractors[0]}} ».
  - stem: What is the man asked to do?
    correct: '{{rule.option}}'
    distractorsFrom: rule.option
    explanation: La consigne **« {{rule.said}} »** revient à « {{rule.option}} ». Elle n’exige pas « {{distractors[0]}} ».
- id: p3-office-retirement-gift
  variantCount: 20
  parameters:
    department:
      columns: [said, option]
      rows:
      - keeping the company's books | Accounting
      - recruiting our staff | Human resources
      - creating our advertising campaigns | Marketing
      - keeping our computers running | Technical support
      - defending the company in court | Legal affairs
    gift:
      columns: [said, option]
      rows:
      - two seats at the symphony | Concert tickets
      - a nice set of tools for her vegetable patch | Gardening equipment
      - a good suitcase for all her trips | A piece of luggage
      - a watercolor of the harbor | A work of art
      - a book of pictures from her years here | A photo album
    meaning:
      columns: [said, option]
      rows:
      - Could you give a short speech at the party? | To decline to speak at an event
      - Could you collect the money from everyone? | To refuse to gather contributions
      - Could you bake one of your famous cakes? | To explain why he cannot make a dessert
      - Could you help me decorate the cafeteria? | To say he cannot prepare a room
      - Could you drive her to the restaurant? | To say he cannot provide transportation
  script: |
    W: Can you believe Mrs. Okafor is retiring? She's spent thirty years {{department.said}}.
    M: The place won't be the same without her. Have you decided on a present yet?
    W: I was thinking of {{gift.said}}. Everyone I've asked seems to like the idea.
    M: That's a wonderful choice, and I'm sure she'll love it. When are we celebrating?
    W: On the twentieth, and everything has to be done that week. {{meaning.said}}
    M: Oh, I'm in Singapore that whole week.
    W: That's a shame. Never mind, I'll ask Julian. Just remember to sign her card before you go.
  questions:
  - stem: In which department does Mrs. Okafor most likely work?
    correct: '{{department.option}}'
    distractorsFrom: department.option
    explanation: Sa mission, **« {{department.said}} »**, relève du service « {{department.option}} » et non de « {{distractors[0]}} ».
  - stem: What gift does the woman have in mind?
    correct: '{{gift.option}}'
    distractorsFrom: gift.option
    explanation: Elle pense à **« {{gift.said}} »**, soit « {{gift.option}} ». Personne ne propose « {{distractors[0]}} ».
  - stem: Why does the man say, "I'm in Singapore that whole week"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Sa phrase est un refus indirect de **« {{meaning.said}} »** Aucune demande ne correspond à « {{distractors[0]}} ».
    difficulty: 3
- id: p3-office-newsletter-story
  variantCount: 20
  parameters:
    feat:
      columns: [said, option]
      rows:
      - finished first in the city marathon | He won a race.
      - just had your first novel come out | He published a book.
      - collected ten thousand dollars for the children's hospital | He raised money for charity.
      - got a patent for a new kind of battery | He invented a product.
      - just completed your master's in economics | He earned a degree.
    busy:
      columns: [said, option]
      rows:
      - I'm about to leave for the airport | He has a flight to catch.
      - I'm due at the dentist's in twenty minutes | He has a dental appointment.
      - a customer is waiting for me downstairs | He has a visitor.
      - I have to get this proposal in by noon | He has a deadline to meet.
      - I'm just heading out to eat with my team | He has lunch plans.
    send:
      columns: [said, option]
      rows:
      - a recent picture of yourself | A photograph
      - a few lines about your life and career | A short biography
      - a list of the times you're free | His availability
      - this permission slip, with your name at the bottom | A signed form
      - a number where I can reach you | His contact details
  script: |
    W: Excuse me, are you Tomas Reyes? I edit the company newsletter. I heard that you {{feat.said}}. Congratulations!
    M: Thank you. News certainly travels fast around here.
    W: We'd love to feature you in next month's issue. Could I ask you a few questions now?
    M: I'd be glad to take part, but {{busy.said}}. Could we do it another day?
    W: Certainly. The issue doesn't go out for another three weeks. In the meantime, could you send me {{send.said}}?
    M: Sure. I'll take care of that this evening. I'm looking forward to it.
  questions:
  - stem: Why does the woman congratulate the man?
    correct: '{{feat.option}}'
    distractorsFrom: feat.option
    explanation: Elle le félicite après **« you {{feat.said}} »**, ce que la réponse résume. Il n’est pas question de « {{distractors[0]}} »
  - stem: Why is the man unable to talk now?
    correct: '{{busy.option}}'
    distractorsFrom: busy.option
    explanation: La réponse reformule son empêchement, **« {{busy.said}} »**. Rien n’indique « {{distractors[0]}} »
  - stem: What does the woman ask the man to send?
    correct: '{{send.option}}'
    distractorsFrom: send.option
    explanation: Elle demande **« {{send.said}} »**, soit « {{send.option}} », et non « {{distractors[0]}} ».
