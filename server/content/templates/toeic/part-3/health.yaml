exam: TOEIC
part: '3'
templates:
- id: p3-health-reschedule-visit
  variantCount: 20
  parameters:
    place:
      columns: [said, option]
      rows:
      - to have my teeth cleaned | At a dental clinic
      - to have my vision checked | At an eye clinic
      - to have my cat vaccinated | At a veterinary office
      - to have my curls cut and colored | At a hair salon
      - to have my car's oil changed | At an auto repair shop
    conflict:
      columns: [said, option]
      rows:
      - my company is sending me to Boston that day | He has a business trip.
      - I've been called to serve on a jury | He has to be in court.
      - I have to stay home with my son | He must look after a child.
      - the plumber can only come that morning | He is expecting a repair person.
      - I'll be at my best friend's wedding | He is attending a ceremony.
    notice:
      columns: [said, option]
      rows:
      - we'll be at our new address on Cedar Avenue by then | It is relocating.
      - our rates go up by five dollars next week | It is raising its fees.
      - we no longer take checks | It has changed a payment policy.
      - you can now make appointments on our website | It offers online booking.
      - you'll need to use the back door while the front is repaired | Its main entrance will be closed.
  script: |
    W: Good morning, this is Dana at the front desk. How can I help you?
    M: Hello, my name's Robert Ellery. I have an appointment this Wednesday {{place.said}}, but I need to change it. I've just found out that {{conflict.said}}.
    W: That's no problem, Mr. Ellery. The next opening I have is on the eighteenth, at a quarter past four. Would that suit you?
    M: Yes, that's perfect. I'm sorry for the short notice.
    W: Not at all. Before you go, I should let you know that {{notice.said}}.
    M: Thanks for telling me. I'll see you on the eighteenth.
  questions:
  - stem: Where does the woman most likely work?
    correct: '{{place.option}}'
    distractorsFrom: place.option
    explanation: Le rendez-vous est pris **« {{place.said}} »**. Elle travaille donc « {{place.option}} », pas « {{distractors[0]}} ».
    difficulty: 1
  - stem: Why does the man need to change an appointment?
    correct: '{{conflict.option}}'
    distractorsFrom: conflict.option
    explanation: La réponse reformule son empêchement, **« {{conflict.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman say about the business?
    correct: '{{notice.option}}'
    distractorsFrom: notice.option
    explanation: Elle le prévient que **« {{notice.said}} »**, ce que la réponse résume. Elle n’annonce pas « {{distractors[0]}} »
- id: p3-health-pharmacy-counter
  variantCount: 20
  parameters:
    delay:
      columns: [said, option]
      rows:
      - I need to check the dose with your physician | A doctor must be contacted.
      - today's shipment is still on its way to us | A delivery has not arrived.
      - our system is restarting after a crash | A computer is not working.
      - I'm the only one behind the counter today | The pharmacy is understaffed.
      - your health plan hasn't agreed to pay yet | An insurer must give approval.
    errand:
      columns: [said, option]
      rows:
      - pick up some bread and milk | Buy some groceries
      - get this package in the mail | Go to a post office
      - take some money out of my account | Make a withdrawal
      - fill up my car | Stop at a gas station
      - take these novels back to the library | Return some books
    instruction:
      columns: [said, option]
      rows:
      - never take it on an empty stomach | Take it with food
      - keep it in the fridge | Store it in a cold place
      - don't get behind the wheel after taking it | Avoid driving after a dose
      - finish the bottle even if you feel better | Complete the treatment
      - swallow it just before you go to sleep | Take it at bedtime
  script: |
    W: Hello, I'm here to pick up a prescription. The name is Greta Holm. I was told it would be ready by three.
    M: I'm sorry, Ms. Holm, but it's going to be another half hour, because {{delay.said}}. You're welcome to have a seat.
    W: That's all right. I'll go and {{errand.said}}, and then come back. I've never had this medicine before. Is there anything I should know about it?
    M: It's all on the label, but the main thing is this. Please {{instruction.said}}.
    W: That's easy enough to remember. I'll see you at half past three, then.
  questions:
  - stem: Why is the prescription not ready?
    correct: '{{delay.option}}'
    distractorsFrom: delay.option
    explanation: La réponse reformule **« {{delay.said}} »**. Le pharmacien n’invoque pas « {{distractors[0]}} »
  - stem: What will the woman do while she waits?
    correct: '{{errand.option}}'
    distractorsFrom: errand.option
    explanation: Elle va **« {{errand.said}} »**, soit « {{errand.option}} », et non « {{distractors[0]}} ».
  - stem: What instruction does the man give about the medicine?
    correct: '{{instruction.option}}'
    distractorsFrom: instruction.option
    explanation: La consigne **« {{instruction.said}} »** revient à « {{instruction.option}} ». Il ne dit pas « {{distractors[0]}} ».
- id: p3-health-gym-classes
  variantCount: 20
  parameters:
    goal:
      columns: [said, option]
      rows:
      - I'm running a half marathon in the fall | To prepare for a race
      - my doctor told me to be more active | To follow medical advice
      - I'm new in town and don't know anyone | To meet people
      - I need a way to unwind after work | To reduce stress
      - the place I used to go to has shut down | To replace a closed gym
    day:
      columns: [said, option]
      rows:
      - Mondays | Yoga
      - Tuesdays | Boxing
      - Wednesdays | Cycling
      - Thursdays | Swimming
      - Fridays | Dance
    promotion:
      columns: [said, option]
      rows:
      - you won't pay anything for the first four weeks | A free month
      - you'll get an hour one-on-one with a coach | A private session
      - you can bring a friend along five times | Some guest passes
      - you'll get your own place to keep your things | A personal locker
      - you'll get a T-shirt and a pair of shorts | Some sportswear
  passage: |
    | Day | Evening class |
    | --- | --- |
    | Monday | Yoga |
    | Tuesday | Boxing |
    | Wednesday | Cycling |
    | Thursday | Swimming |
    | Friday | Dance |
  script: |
    M: Hi, I'm thinking about becoming a member here. The thing is, {{goal.said}}.
    W: Then you've come to the right place. Besides the exercise machines, we have a group class every weekday evening. Here's the schedule.
    M: They all look interesting, but I work late most nights. I can only come on {{day.said}}.
    W: That makes the choice easy, then. The instructor for that class is excellent, and it's fine for all levels. And if you join this week, {{promotion.said}}.
    M: That's a good deal. Could I have a quick look at the changing rooms before I sign up?
  questions:
  - stem: Why does the man want to join the fitness center?
    correct: '{{goal.option}}'
    distractorsFrom: goal.option
    explanation: De **« {{goal.said}} »**, tu déduis son but, « {{goal.option}} ». Rien n’indique « {{distractors[0]}} ».
  - stem: Look at the graphic. Which class will the man most likely attend?
    correct: '{{day.option}}'
    distractorsFrom: day.option
    explanation: Il n’est libre que **« on {{day.said}} »**, jour du cours « {{day.option}} ». « {{distractors[0]}} » a lieu un autre soir.
    difficulty: 1
  - stem: What will the man receive if he joins this week?
    correct: '{{promotion.option}}'
    distractorsFrom: promotion.option
    explanation: L’offre **« {{promotion.said}} »** correspond à « {{promotion.option}} », pas à « {{distractors[0]}} ».
- id: p3-health-back-pain
  variantCount: 20
  parameters:
    cause:
      columns: [said, option]
      rows:
      - carrying a sofa up three flights of stairs | Moving furniture
      - digging a new flower bed | Working in a garden
      - serving in a tennis match | Playing a sport
      - sitting on a plane for fourteen hours | Taking a long flight
      - putting a fresh coat of white on my ceiling | Painting a room
    advice:
      columns: [said, option]
      rows:
      - do these gentle stretches every morning | Doing some exercises
      - hold a bag of ice on it twice a day | Applying something cold
      - stay home from the office until Monday | Taking time off
      - get a seat with better support for your desk | Changing her chair
      - sleep on something firmer | Using a different mattress
    desk:
      columns: [said, option]
      rows:
      - set a date for your next visit | Make an appointment
      - settle today's bill | Make a payment
      - give them your new address | Update her details
      - pick up our leaflet on back care | Collect a brochure
      - have your garage ticket stamped | Get her parking validated
  script: |
    M: Come in, Ms. Abara. I understand your back has been bothering you. When did it start?
    W: About a week ago, while I was {{cause.said}}. I thought it would go away by itself, but it hasn't.
    M: Let me have a look. Well, the good news is that it's only a strained muscle. I'd like you to {{advice.said}}, and it should clear up soon.
    W: That's a relief. I was afraid it might be something serious. Is that all for today?
    M: Yes. Just stop at the reception desk on your way out to {{desk.said}}.
  questions:
  - stem: What was the woman doing when her pain began?
    correct: '{{cause.option}}'
    distractorsFrom: cause.option
    explanation: Elle était en train de **« {{cause.said}} »**, soit « {{cause.option}} », et non « {{distractors[0]}} ».
  - stem: What does the man recommend?
    correct: '{{advice.option}}'
    distractorsFrom: advice.option
    explanation: Le conseil **« {{advice.said}} »** se résume par « {{advice.option}} ». Il ne prescrit pas « {{distractors[0]}} ».
  - stem: What will the woman do at the reception desk?
    correct: '{{desk.option}}'
    distractorsFrom: desk.option
    explanation: Elle doit y passer pour **« {{desk.said}} »**, donc « {{desk.option}} », pas « {{distractors[0]}} ».
- id: p3-health-clinic-tablets
  variantCount: 20
  parameters:
    benefit:
      columns: [said, option]
      rows:
      - people are seen ten minutes sooner | Shorter waiting times
      - we're finding far fewer mistakes in the files | More accurate records
      - we hardly print anything anymore | Less paper use
      - nobody has to say personal details out loud | Greater privacy
      - we've cut our office spending by a fifth | Lower costs
    complaint:
      columns: [said, option]
      rows:
      - the letters on the screen are tiny | The text is hard to read.
      - everything is in English only | There are no translations.
      - there are only two of them for the whole room | There are too few devices.
      - they freeze halfway through the form | The software is unreliable.
      - the screens are covered in fingerprints | The devices are dirty.
    action:
      columns: [said, option]
      rows:
      - get in touch with the firm that sold them to us | Contact a vendor
      - raise it when all the doctors get together on Monday | Bring up an issue at a meeting
      - sit in the waiting room and watch people use them | Observe some patients
      - ask the Northside practice how they dealt with it | Consult another clinic
      - go through the check-in myself this afternoon | Test a process personally
  script: |
    W: It's been a month since patients started checking in on the tablets. How do you both think it's going?
    M: From my point of view, very well. The biggest difference is that {{benefit.said}}.
    M2: I agree, but I'm at the front desk all day, and I do hear complaints. Several patients have told me that {{complaint.said}}.
    W: I didn't realize that. We can't expect people to use them if it's a frustrating experience. I'll {{action.said}}, and then we'll decide what to change.
    M2: Thanks, Doctor Mehta. In the meantime, I'll keep helping anyone who has trouble.
  questions:
  - stem: What benefit of the tablets is mentioned?
    correct: '{{benefit.option}}'
    distractorsFrom: benefit.option
    explanation: Le progrès cité, **« {{benefit.said}} »**, correspond à « {{benefit.option}} », pas à « {{distractors[0]}} ».
  - stem: What have some patients complained about?
    correct: '{{complaint.option}}'
    distractorsFrom: complaint.option
    explanation: La réponse reformule **« {{complaint.said}} »**. Aucun patient n’a dit « {{distractors[0]}} »
  - stem: What does the woman say she will do?
    correct: '{{action.option}}'
    distractorsFrom: action.option
    explanation: Elle promet **« I'll {{action.said}} »**, soit « {{action.option}} », et non « {{distractors[0]}} ».
- id: p3-health-wellness-challenge
  variantCount: 20
  parameters:
    challenge:
      columns: [said, option]
      rows:
      - take ten thousand steps a day | Walk more
      - give up candy and soda | Consume less sugar
      - be in bed for eight hours a night | Get enough sleep
      - come to the office by bike | Cycle to work
      - bring a homemade lunch every day | Prepare their own meals
    prize:
      columns: [said, option]
      rows:
      - an extra Friday at home, fully paid | A day off
      - a weekend at a mountain lodge | A short trip
      - a watch that measures your heart rate | A fitness device
      - two hundred dollars each | A cash bonus
      - dinner at the best place in town | A restaurant meal
    meaning:
      columns: [said, option]
      rows:
      - Would you like to be on my team? | To decline to compete with the man's group
      - Would you like to be one of the judges? | To decline to help choose a winner
      - Could you keep track of everyone's scores? | To decline to record the results
      - Could you write weekly updates about it for the staff blog? | To decline to report on the contest
      - Could you hand out the prize on the last day? | To decline to present an award
  script: |
    M: Have you seen the poster about the company health challenge, Lucia? It runs for the whole of May.
    W: No, I must have walked right past it. What do people have to do?
    M: You form a team of four, and everyone tries to {{challenge.said}}. The team that does best wins {{prize.said}}.
    W: That's generous. I expect a lot of people will take part.
    M: I hope so, because I'm helping to organize it. {{meaning.said}}
    W: Oh, I'm on leave from April to July.
    M: Of course, I'd completely forgotten. Well, we're planning to hold another one in the fall.
  questions:
  - stem: What will participants try to do?
    correct: '{{challenge.option}}'
    distractorsFrom: challenge.option
    explanation: Le défi est de **« {{challenge.said}} »**, donc « {{challenge.option}} », et non « {{distractors[0]}} ».
  - stem: What will the winners receive?
    correct: '{{prize.option}}'
    distractorsFrom: prize.option
    explanation: L’équipe gagne **« {{prize.said}} »**, soit « {{prize.option}} », pas « {{distractors[0]}} ».
  - stem: Why does the woman say, "I'm on leave from April to July"?
    correct: '{{meaning.option}}'
    distractorsFrom: meaning.option
    explanation: Absente en mai, elle refuse indirectement **« {{meaning.said}} »** « {{distractors[0]}} » répondrait à une autre demande.
    difficulty: 3
- id: p3-health-new-glasses
  variantCount: 20
  parameters:
    reason:
      columns: [said, option]
      rows:
      - I sat on my old pair and snapped them in two | His old ones are broken.
      - I left my old pair somewhere on vacation | His old ones are lost.
      - I can't read road signs with my old pair anymore | His eyesight has changed.
      - my old pair pinches my nose all day | His old ones are uncomfortable.
      - my old pair went out of fashion years ago | He wants a more modern style.
    coating:
      columns: [said, option]
      rows:
      - go dark when you step into the sun | They adjust to brightness.
      - stay smooth even if you rub them with a key | They resist scratches.
      - never steam up when you come in from the cold | They do not fog.
      - weigh half as much as ordinary ones | They are lightweight.
      - come from used plastic bottles | They are made of recycled material.
    notice:
      columns: [said, option]
      rows:
      - I'll send a short message to your mobile | By text message
      - I'll give you a ring at your office | By telephone call
      - I'll send a note to your inbox | By e-mail
      - I'll drop a card in the mail to you | By post
      - an alert will pop up in our store's application | Through an app
  script: |
    W: Good afternoon. Are you looking for anything in particular?
    M: Yes, I need some new glasses, because {{reason.said}}. I've brought my prescription, and I rather like these black frames.
    W: They suit you very well. Now, for the lenses, may I suggest our premium range? They {{coating.said}}, and they're only twenty dollars more.
    M: That sounds worth the money. How long will they take to make?
    W: Usually five working days, but it's often less at this time of year. As soon as they're ready, {{notice.said}}.
    M: Great. I work just around the corner, so I can come by anytime.
  questions:
  - stem: Why does the man need new glasses?
    correct: '{{reason.option}}'
    distractorsFrom: reason.option
    explanation: La réponse résume **« {{reason.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: What does the woman say about the premium lenses?
    correct: '{{coating.option}}'
    distractorsFrom: coating.option
    explanation: Leur atout, **« They {{coating.said}} »**, est reformulé dans la réponse. Elle ne promet pas « {{distractors[0]}} »
  - stem: How will the man be notified?
    correct: '{{notice.option}}'
    distractorsFrom: notice.option
    explanation: Elle dit **« {{notice.said}} »**, donc « {{notice.option}} » et non « {{distractors[0]}} ».
    difficulty: 1
- id: p3-health-research-volunteer
  variantCount: 20
  parameters:
    topic:
      columns: [said, option]
      rows:
      - why some people lie awake at night | Sleep problems
      - how well people remember names and faces | Memory
      - what people eat over the course of a week | Diet
      - how loud workplaces affect the ears | Hearing
      - why pollen makes some people sneeze | Allergies
    duty:
      columns: [said, option]
      rows:
      - write a few lines in a notebook each evening | Keep a diary
      - keep a small sensor on your wrist | Wear a device
      - come in to the lab every Friday | Make weekly visits
      - go without coffee and tea | Avoid caffeine
      - talk things over with the other volunteers online | Join group discussions
    question:
      columns: [said, option]
      rows:
      - Will I get any money for it | Whether he will be paid
      - Will anyone else see my name | Whether his identity is protected
      - Can I drop out if I change my mind | Whether he can leave early
      - Will you tell me what you discover | Whether he will get the results
      - Could my brother sign up too | Whether a relative can take part
  script: |
    M: Hello, I'm calling about the notice in the hospital lobby. It says you're looking for volunteers for a study.
    W: Yes, thanks for calling. We're a team from the medical school, and we're investigating {{topic.said}}. We need healthy adults of all ages.
    M: That sounds interesting. What would I have to do?
    W: Not very much. For six weeks, you'd simply {{duty.said}}. Otherwise, you'd carry on with your normal routine.
    M: I think I could manage that. I do have one question, though. {{question.said}}?
    W: A lot of people ask that. Let me send you our information sheet, which explains everything.
  questions:
  - stem: What is the study about?
    correct: '{{topic.option}}'
    distractorsFrom: topic.option
    explanation: L’équipe étudie **« {{topic.said}} »**, donc « {{topic.option}} » et non « {{distractors[0]}} ».
  - stem: What are volunteers required to do?
    correct: '{{duty.option}}'
    distractorsFrom: duty.option
    explanation: Il faut **« {{duty.said}} »**, soit « {{duty.option}} ». Elle n’exige pas « {{distractors[0]}} ».
  - stem: What does the man want to know?
    correct: '{{question.option}}'
    distractorsFrom: question.option
    explanation: Sa question **« {{question.said}}? »** revient à « {{question.option}} », pas à « {{distractors[0]}} ».
- id: p3-health-hospital-donation
  variantCount: 20
  parameters:
    donor:
      columns: [said, option]
      rows:
      - a woman we treated here ten years ago | A former patient
      - the supermarket on Station Road | A local business
      - a surgeon who stopped working here last year | A retired doctor
      - the pupils at Hillcrest Elementary | Some schoolchildren
      - the players of the city's hockey club | A sports team
    use:
      columns: [said, option]
      rows:
      - getting a new scanner for the X-ray unit | Buying equipment
      - taking on two more night nurses | Hiring staff
      - planting trees and flowers in the courtyard | Creating a garden
      - giving the waiting room new paint and flooring | Renovating a space
      - running a minibus to and from the villages | Providing transportation
    task:
      columns: [said, option]
      rows:
      - write something we can send to the newspapers | Draft a press release
      - put together a small reception to say thanks | Organize an event
      - have a brass sign made with the donor's name | Order a plaque
      - find out how much my idea would come to | Research some costs
      - let the members of the board know | Inform the directors
  script: |
    W: Simon, I have some wonderful news. The hospital has just received a gift of eighty thousand dollars.
    M: That's the largest donation we've had all year! Who's it from?
    W: From {{donor.said}}. And there are no conditions, so we're free to spend it however we think best.
    M: Every department is going to want a share. Do you have something in mind?
    W: I'd like to put it toward {{use.said}}. We've been putting that off for far too long.
    M: I couldn't agree more. What can I do to help?
    W: Could you {{task.said}}? By Thursday, if possible.
  questions:
  - stem: Who made a donation?
    correct: '{{donor.option}}'
    distractorsFrom: donor.option
    explanation: Le don vient de **« {{donor.said}} »**, soit « {{donor.option}} », et non de « {{distractors[0]}} ».
  - stem: What does the woman want to use the money for?
    correct: '{{use.option}}'
    distractorsFrom: use.option
    explanation: Elle le destine à **« {{use.said}} »**, c’est-à-dire « {{use.option}} », pas « {{distractors[0]}} ».
  - stem: What does the woman ask the man to do?
    correct: '{{task.option}}'
    distractorsFrom: task.option
    explanation: Sa demande, **« {{task.said}} »**, équivaut à « {{task.option}} ». Elle ne demande pas « {{distractors[0]}} ».
- id: p3-health-pool-closure
  variantCount: 20
  parameters:
    closure:
      columns: [said, option]
      rows:
      - the regional championships are being held in it | A competition is under way.
      - we've drained it to scrub the tiles | It is being cleaned.
      - our only lifeguard is off this week | An employee is absent.
      - the water is only fifteen degrees since the boiler failed | A heater is broken.
      - a school has booked it for lessons | A group has reserved it.
    missed:
      columns: [said, option]
      rows:
      - my Internet has been down all week | She could not get online.
      - I've changed my e-mail address since I joined | Her contact details are outdated.
      - your messages always end up in my junk folder | The message was filtered out.
      - I asked to be taken off your mailing list | She had unsubscribed.
      - I only became a member last night | She has just joined.
    alternative:
      columns: [said, option]
      rows:
      - use our Riverside center, ten minutes away | Going to another location
      - join the aerobics session that's about to start | Taking a class
      - relax in the steam room instead | Using the spa area
      - use the weights and rowing machines upstairs | Working out in the gym
      - go for a jog on our rooftop track | Running outdoors
  script: |
    W: Good morning. Here's my membership card. Could I have a towel for the pool, please?
    M: I'm sorry, but you can't swim here at the moment, because {{closure.said}}. We did e-mail all our members about it yesterday afternoon.
    W: Oh, I never saw that. I suppose it's because {{missed.said}}. What a pity! I got up early specially.
    M: I do apologize. So that your trip isn't wasted, you could {{alternative.said}}. That's included in your membership.
    W: Well, since I've brought all my things, I might as well. Thanks for the suggestion.
  questions:
  - stem: Why is the pool unavailable?
    correct: '{{closure.option}}'
    distractorsFrom: closure.option
    explanation: La réponse reformule **« {{closure.said}} »**. Il ne dit pas « {{distractors[0]}} »
  - stem: Why did the woman not see an announcement?
    correct: '{{missed.option}}'
    distractorsFrom: missed.option
    explanation: Elle l’explique par **« {{missed.said}} »**, ce que la réponse résume. Rien n’indique « {{distractors[0]}} »
  - stem: What does the man suggest?
    correct: '{{alternative.option}}'
    distractorsFrom: alternative.option
    explanation: Il propose **« {{alternative.said}} »**, soit « {{alternative.option}} », et non « {{distractors[0]}} ».
