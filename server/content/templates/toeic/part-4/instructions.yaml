exam: TOEIC
part: '4'
templates:
  - id: p4-first-day-orientation
    variantCount: 20
    intro: talk
    parameters:
      morning:
        columns: [said, option]
        rows:
          - fill in your tax and insurance forms | Complete some paperwork
          - choose passwords and log in for the first time | Set up computer accounts
          - see a short film about how the firm began | Watch a video
          - walk through each department with me | Tour the building
          - be measured for the jackets you'll wear on duty | Get fitted for uniforms
      lunch:
        columns: [said, option]
        rows:
          - the woman who heads the entire company | The chief executive
          - the people you'll be reporting to | Their supervisors
          - some colleagues who joined us just last year | Recent hires
          - two of the people who buy the most from us | Important clients
          - the people who negotiate pay on the workers' behalf | Union representatives
      rule:
        columns: [said, option]
        rows:
          - never discuss our projects with anyone outside the firm | Confidentiality
          - always be at your post by nine on the dot | Punctuality
          - never accept presents from our suppliers | Gifts
          - always book your days off a month ahead | Vacation requests
          - never leave your car in the visitors' spaces | Parking
    script: |
      W: Good morning, and welcome to your first day at Castellan Insurance. I'm Beth from human resources, and I'll be looking after you until you join your teams tomorrow. We have a full schedule. As soon as I've finished talking, you'll {{morning.said}}. That should take us up to about noon. Then we'll head to the dining room, where you'll be having lunch with {{lunch.said}}. You'll find all our policies in the employee handbook, which you can read at home. But there's one that I want to stress right now: {{rule.said}}. We take that very seriously.
    questions:
      - stem: What will the listeners do first?
        correct: '{{morning.option}}'
        distractorsFrom: morning.option
        explanation: Dès la fin du discours, ils vont **« {{morning.said}} »**, soit « {{morning.option}} », pas « {{distractors[0]}} ».
      - stem: Who will the listeners have lunch with?
        correct: '{{lunch.option}}'
        distractorsFrom: lunch.option
        explanation: La périphrase **« {{lunch.said}} »** désigne « {{lunch.option}} », et non « {{distractors[0]}} ».
      - stem: What is the subject of the policy that the speaker stresses?
        correct: '{{rule.option}}'
        distractorsFrom: rule.option
        explanation: La règle **« {{rule.said}} »** concerne « {{rule.option}} ». Elle ne parle pas de « {{distractors[0]}} ».
  - id: p4-warehouse-scanner-training
    variantCount: 20
    intro: instructions and error code list
    parameters:
      advantage:
        columns: [said, option]
        rows:
          - they weigh half as much as the old ones | They are lighter.
          - they can read a label from ten meters away | They have a longer range.
          - they survive being dropped on concrete | They are more durable.
          - their displays are twice the size | They have larger screens.
          - you can wear them on your wrist and keep both hands free | They do not need to be held.
      code:
        columns: [said, option]
        rows:
          - the device is about to run out of power | Code 10
          - the device has lost its link to the network | Code 20
          - the sticker on the box is torn or smudged | Code 30
          - you've already scanned that same box | Code 40
          - the box has been put in the wrong row of shelves | Code 50
      shift:
        columns: [said, option]
        rows:
          - wipe your scanner down with one of these cloths | Clean a device
          - write down how many orders you filled | Record their output
          - hand your scanner to the person taking over from you | Pass on their equipment
          - tell your team leader what you thought of the scanner | Give some feedback
          - log out so that nobody else can use your name | Exit their accounts
    passage: |
      | Error | Meaning |
      | --- | --- |
      | Code 10 | Low battery |
      | Code 20 | No connection |
      | Code 30 | Damaged label |
      | Code 40 | Duplicate item |
      | Code 50 | Incorrect aisle |
    script: |
      M2: Okay, team, these are the new scanners that we'll be using in the warehouse from today. They work in much the same way as before, but I think you'll prefer them, because {{advantage.said}}. If something goes wrong, you'll hear a beep and see an error code. They're all listed on the card I've just handed out. During last week's trial, one code came up far more than the others. It's the one that means {{code.said}}, so watch out for that. Finally, at the end of your shift, remember to {{shift.said}}.
    questions:
      - stem: What advantage of the new scanners is mentioned?
        correct: '{{advantage.option}}'
        distractorsFrom: advantage.option
        explanation: L’atout, **« {{advantage.said}} »**, se reformule en « {{advantage.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: Look at the graphic. Which code appeared most often during the trial?
        correct: '{{code.option}}'
        distractorsFrom: code.option
        explanation: La description **« {{code.said}} »** reformule la ligne {{code.option}}. {{distractors[0]}} signale une autre erreur.
        difficulty: 3
      - stem: What should the listeners do at the end of a shift?
        correct: '{{shift.option}}'
        distractorsFrom: shift.option
        explanation: Il faut **« {{shift.said}} »**, soit « {{shift.option}} », et non « {{distractors[0]}} ».
  - id: p4-craft-class-start
    variantCount: 20
    intro: instructions
    parameters:
      craft:
        columns: [said, option]
        rows:
          - shaped your own clay bowl on the wheel | Pottery
          - sawn, sanded and assembled your own stool | Woodworking
          - cut out and stitched your own shirt | Sewing
          - made your own silver ring and earrings | Jewelry making
          - put together your own bouquet of roses and lilies | Flower arranging
      mistake:
        columns: [said, option]
        rows:
          - trying to get everything done in a hurry | Working too quickly
          - picking a design that's far too ambitious | Choosing a difficult project
          - guessing sizes instead of using a ruler | Failing to measure
          - keeping quiet when they're stuck | Not asking for help
          - hunching over the table until their backs hurt | Having poor posture
      next:
        columns: [said, option]
        rows:
          - tell us your name and why you signed up | Introduce themselves
          - gather around my table while I show you the first step | Watch a demonstration
          - find one other person to share a bench with | Choose a partner
          - go to the cupboard and take what you'll need | Collect their supplies
          - draw a rough picture of what you'd like to make | Make a sketch
    script: |
      W: Hello, everybody, and welcome to the Riverside Community Center. I'm Yolanda, and I'll be your instructor for the next four Saturdays. Don't worry if you've never done anything like this before. By the end of the course, each of you will have {{craft.said}}. I've been teaching beginners for a long time, and the mistake I see most often is {{mistake.said}}. If you can avoid that, you'll do just fine. We'll stop for a short break at about eleven. Now, to get things started, I'd like each of you to {{next.said}}.
    questions:
      - stem: What is the subject of the class?
        correct: '{{craft.option}}'
        distractorsFrom: craft.option
        explanation: À la fin, chacun aura **« {{craft.said}} »**. C’est un cours de « {{craft.option}} », pas de « {{distractors[0]}} ».
        difficulty: 1
      - stem: According to the speaker, what mistake do beginners often make?
        correct: '{{mistake.option}}'
        distractorsFrom: mistake.option
        explanation: L’erreur, **« {{mistake.said}} »**, revient à « {{mistake.option}} », et non à « {{distractors[0]}} ».
      - stem: What will the listeners do next?
        correct: '{{next.option}}'
        distractorsFrom: next.option
        explanation: Pour commencer, elle demande **« {{next.said}} »**, soit « {{next.option}} », pas « {{distractors[0]}} ».
  - id: p4-marathon-volunteer-briefing
    variantCount: 20
    intro: instructions
    parameters:
      different:
        columns: [said, option]
        rows:
          - the runners will go along the river instead of through downtown | The route has changed.
          - twice as many people have signed up to run | There are more participants.
          - the whole race will be shown live on Channel Six | It will be televised.
          - the starting gun goes off an hour sooner than usual | It begins earlier.
          - the winner will take home ten thousand dollars for the first time | There is a cash prize.
      duty:
        columns: [said, option]
        rows:
          - passing cups of water to the runners | Distributing drinks
          - keeping cars from turning onto the course | Directing traffic
          - checking names off the list and giving out numbers | Registering runners
          - hanging a ribbon and medallion on everyone who finishes | Presenting medals
          - watching over the runners' bags and jackets | Guarding belongings
      trouble:
        columns: [said, option]
        rows:
          - call me on the walkie-talkie you've been given | Use a radio
          - find one of the captains in the orange caps | Look for a team leader
          - give three loud blasts on your whistle | Make a sound signal
          - walk over to the big white marquee | Go to a tent
          - write to the phone number on your badge | Send a text message
    script: |
      M: Good morning, volunteers, and thank you for getting up so early to help with the Lakeport Marathon. I can see a lot of familiar faces. If you've worked with us before, you should know that one thing is different this year: {{different.said}}. Everyone in this group has the same job today. You'll be responsible for {{duty.said}}. It's not difficult, but you will be on your feet for several hours, so take turns having a rest. If you run into any kind of problem, don't try to handle it alone. Just {{trouble.said}}.
    questions:
      - stem: What is different about this year's race?
        correct: '{{different.option}}'
        distractorsFrom: different.option
        explanation: La nouveauté, **« {{different.said}} »**, se résume par « {{different.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will the listeners be in charge of?
        correct: '{{duty.option}}'
        distractorsFrom: duty.option
        explanation: Leur mission, **« {{duty.said}} »**, équivaut à « {{duty.option}} », pas à « {{distractors[0]}} ».
      - stem: What should the listeners do if there is a problem?
        correct: '{{trouble.option}}'
        distractorsFrom: trouble.option
        explanation: En cas de souci, **« {{trouble.said}} »**, soit « {{trouble.option}} », et non « {{distractors[0]}} ».
  - id: p4-certification-exam-rules
    variantCount: 20
    intro: instructions
    parameters:
      field:
        columns: [said, option]
        rows:
          - install wiring in homes and businesses | Electricians
          - advise clients on stocks and pensions | Financial advisers
          - translate what's said in court as it happens | Interpreters
          - check restaurant kitchens for cleanliness | Health inspectors
          - guide planes as they take off and land | Air traffic controllers
      allowed:
        columns: [said, option]
        rows:
          - a bottle of water or juice | A beverage
          - your own copy of the official handbook | A reference book
          - a small device for doing arithmetic | A calculator
          - one blank sheet for your rough notes | Scrap paper
          - a simple timepiece with no alarm | A watch
      results:
        columns: [said, option]
        rows:
          - we'll send a letter to your home | By mail
          - your score will appear on the screen as soon as you finish | On a computer today
          - someone from our office will ring you next week | By telephone
          - we'll inform your manager, who will tell you | Through an employer
          - a list will be pinned up in our lobby on Friday | On a bulletin board
    script: |
      M2: Good morning, candidates. Please find the desk with your name on it and listen carefully. This is the state examination that you must pass in order to {{field.said}}. It consists of one hundred questions, and you'll have three hours to answer them. All personal belongings must be placed in the lockers at the back of the room. Apart from a pencil, the only thing you may keep with you is {{allowed.said}}. If you need to leave the room, raise your hand. Many of you have asked how you'll find out whether you've passed. Well, {{results.said}}.
    questions:
      - stem: What do the listeners hope to become?
        correct: '{{field.option}}'
        distractorsFrom: field.option
        explanation: L’examen autorise à **« {{field.said}} »**, le métier des « {{field.option}} », pas des « {{distractors[0]}} ».
      - stem: What may the listeners keep at their desks?
        correct: '{{allowed.option}}'
        distractorsFrom: allowed.option
        explanation: Hormis le crayon, seul **« {{allowed.said}} »** est permis, soit « {{allowed.option}} ». Cela exclut « {{distractors[0]}} ».
      - stem: How will the listeners get their results?
        correct: '{{results.option}}'
        distractorsFrom: results.option
        explanation: Il précise **« {{results.said}} »**, donc « {{results.option}} », et non « {{distractors[0]}} ».
  - id: p4-call-center-coaching
    variantCount: 20
    intro: talk
    parameters:
      calls:
        columns: [said, option]
        rows:
          - a package that hasn't turned up | Missing deliveries
          - a charge on their statement that they don't understand | Billing questions
          - being locked out of their online account | Login problems
          - how to put their new furniture together | Assembly instructions
          - sending back something they don't want | Product returns
      technique:
        columns: [said, option]
        rows:
          - say the problem back to the caller in your own words | Restating the issue
          - ask who you're speaking to and address them personally | Using the caller's name
          - let the caller finish without cutting in | Not interrupting
          - tell the caller right away how sorry you are | Apologizing promptly
          - talk at about half your normal speed | Speaking slowly
      exercise:
        columns: [said, option]
        rows:
          - act out a call in pairs, with one of you as the customer | Do a role-play
          - hear a tape of a real call from last week | Listen to a recording
          - answer ten quick questions on what we've covered | Take a quiz
          - sit beside an experienced agent and watch her work | Observe a colleague
          - write the greeting that you'll use on the phone | Prepare a script
    script: |
      W: Welcome back, everyone. This morning you learned how our phone system works, and this afternoon we'll concentrate on the conversations themselves. Once you start on Monday, you'll find that more than half of the people who contact us are calling about {{calls.said}}. Some of them will be quite upset by the time they reach you. After ten years in this job, I can tell you that the most effective way to calm things down is to {{technique.said}}. It sounds simple, but it really works. Okay, that's enough theory. Next, you're going to {{exercise.said}}.
    questions:
      - stem: What are most calls about?
        correct: '{{calls.option}}'
        distractorsFrom: calls.option
        explanation: Plus de la moitié portent sur **« {{calls.said}} »**, soit « {{calls.option}} », pas « {{distractors[0]}} ».
      - stem: What technique does the speaker recommend?
        correct: '{{technique.option}}'
        distractorsFrom: technique.option
        explanation: Pour apaiser le client, **« {{technique.said}} »**, donc « {{technique.option}} ». Elle ne conseille pas « {{distractors[0]}} ».
      - stem: What will the listeners do next?
        correct: '{{exercise.option}}'
        distractorsFrom: exercise.option
        explanation: L’exercice, **« {{exercise.said}} »**, revient à « {{exercise.option}} », et non à « {{distractors[0]}} ».
  - id: p4-security-awareness
    variantCount: 20
    intro: talk
    parameters:
      incident:
        columns: [said, option]
        rows:
          - one of our laptops was taken from a parked car | A device was stolen.
          - a stranger walked into our offices without a badge | An intruder entered the building.
          - a customer list was e-mailed to the wrong person | Data was sent by mistake.
          - a virus shut down our servers for a whole day | A system was infected.
          - we paid an invoice that turned out to be fake | A false bill was paid.
      measure:
        columns: [said, option]
        rows:
          - pick a new secret phrase for logging in every month | Change passwords regularly
          - leave no papers out when you go home | Keep their desks clear
          - touch a reader with your thumb to open any door | Use a fingerprint scanner
          - stop using your own phones and tablets for work | Avoid personal devices
          - save a second copy of your work every evening | Back up their files
      meaning:
        columns: [said, option]
        rows:
          - Last year's online course dragged on for days, unlike this one | To highlight an improvement
          - That online course is the reason I haven't booked a whole training day | To explain a scheduling decision
          - The memo says that the online course lasts an hour, which is wrong | To correct some information
          - Don't expect the online course to cover everything | To point out a limitation
          - In fact, go and do the online course the moment we finish | To urge immediate action
    script: |
      M: Thanks for making time for this session. I'm Raj, from the information security team. As some of you have heard, last month {{incident.said}}. Luckily, no lasting harm was done, but it showed us that we need to be more careful in general. So we've reviewed all of our procedures, and starting on Monday, you'll all be required to {{measure.said}}. We've also put together some training, which you'll find on the staff website. {{meaning.said}}. It only takes ten minutes. If anything is unclear, my door is always open.
    questions:
      - stem: What happened last month?
        correct: '{{incident.option}}'
        distractorsFrom: incident.option
        explanation: L’incident, **« {{incident.said}} »**, se résume par « {{incident.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What will the listeners have to do starting on Monday?
        correct: '{{measure.option}}'
        distractorsFrom: measure.option
        explanation: Ils devront **« {{measure.said}} »**, soit « {{measure.option}} », et non « {{distractors[0]}} ».
      - stem: Why does the speaker say, "It only takes ten minutes"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: La durée appuie **« {{meaning.said}} »**. L’intention première est « {{meaning.option}} », pas « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-kayak-rental-briefing
    variantCount: 20
    intro: instructions
    parameters:
      avoid:
        columns: [said, option]
        rows:
          - the water there moves fast enough to sweep you away | The current is strong.
          - big cargo vessels pass through there all day | There is ship traffic.
          - seals are raising their pups on that shore | Wildlife is protected there.
          - it's only a few inches deep, and you'll get stuck | The water is shallow.
          - it belongs to a hotel that doesn't allow visitors | It is private property.
      valuables:
        columns: [said, option]
        rows:
          - leave them with my colleague at the counter | Give them to an employee
          - seal them in one of these waterproof pouches | Put them in a special bag
          - lock them in the trunk of your car | Keep them in a vehicle
          - use one of the metal cabinets by the showers | Store them in a locker
          - take them back to your room at the lodge | Return them to their lodging
      fee:
        columns: [said, option]
        rows:
          - you get back after five o'clock | Returning late
          - you come back without your paddle | Losing equipment
          - the boat is full of sand and mud | Leaving a boat dirty
          - we have to come out and tow you in | Needing to be rescued
          - you leave the boat at our other dock | Using a different drop-off point
    script: |
      W: Hi, everyone. Before you take your kayaks out, I need to go over a few things. First, keep your life jacket on at all times, even if you're a strong swimmer. You can go almost anywhere in the bay, but stay away from the area beyond the red buoys, because {{avoid.said}}. Next, people drop phones and wallets overboard every single week. If you have any valuables with you, please {{valuables.said}}. And finally, be aware that there's an extra charge of twenty dollars if {{fee.said}}. All right, let's get you on the water.
    questions:
      - stem: Why should the listeners avoid a certain area?
        correct: '{{avoid.option}}'
        distractorsFrom: avoid.option
        explanation: La zone est à éviter car **« {{avoid.said}} »**, soit « {{avoid.option}} » Elle ne dit pas « {{distractors[0]}} »
      - stem: What should the listeners do with their valuables?
        correct: '{{valuables.option}}'
        distractorsFrom: valuables.option
        explanation: La consigne **« {{valuables.said}} »** revient à « {{valuables.option}} », pas à « {{distractors[0]}} ».
      - stem: What is there an additional fee for?
        correct: '{{fee.option}}'
        distractorsFrom: fee.option
        explanation: Le supplément (« extra charge ») s’applique si **« {{fee.said}} »**, donc pour « {{fee.option}} », et non « {{distractors[0]}} ».
  - id: p4-inventory-night
    variantCount: 20
    intro: instructions
    parameters:
      section:
        columns: [said, option]
        rows:
          - the ice cream and everything else kept below zero | Frozen foods
          - the apples, lettuce and tomatoes | Fresh produce
          - the shampoo, soap and toothpaste | Personal care
          - the dog food and cat litter | Pet supplies
          - the bottled water, soda and juice | Beverages
      damaged:
        columns: [said, option]
        rows:
          - put a yellow dot on it and leave it where it is | Mark it with a sticker
          - toss it straight into the bin out back | Throw it away
          - snap a picture of it for our insurer | Photograph it
          - bring it over so that I can have a look | Show it to the speaker
          - box it up to go back to the manufacturer | Pack it for return
      reward:
        columns: [said, option]
        rows:
          - you'll earn twice your normal rate for these hours | Extra pay
          - you can all stay home on Monday | A day off
          - I'm having pizzas brought in at ten | A free meal
          - the store will pay for a taxi to your door | A ride home
          - you'll each get thirty dollars to spend in the store | A shopping voucher
    script: |
      M2: Okay, the last customer has left, so we can begin our yearly stock count. You'll be working in pairs, with one person counting and the other entering the numbers on a tablet. Please go shelf by shelf, from top to bottom, and don't guess. Last year, our figures were furthest off for {{section.said}}, so that's where we'll all start tonight. If you come across anything that's damaged, don't include it in your total. Instead, {{damaged.said}}. I know that nobody enjoys staying late, so to show my appreciation, {{reward.said}}. Let's get to work.
    questions:
      - stem: Which section will be counted first?
        correct: '{{section.option}}'
        distractorsFrom: section.option
        explanation: On commence par **« {{section.said}} »**, le rayon « {{section.option}} », pas « {{distractors[0]}} ».
      - stem: What should the listeners do with a damaged item?
        correct: '{{damaged.option}}'
        distractorsFrom: damaged.option
        explanation: Après « Instead », **« {{damaged.said}} »** équivaut à « {{damaged.option}} », et non à « {{distractors[0]}} ».
      - stem: What will the listeners receive?
        correct: '{{reward.option}}'
        distractorsFrom: reward.option
        explanation: En remerciement, **« {{reward.said}} »**, soit « {{reward.option}} ». Il ne promet pas « {{distractors[0]}} ».
  - id: p4-film-extras-briefing
    variantCount: 20
    intro: instructions
    parameters:
      role:
        columns: [said, option]
        rows:
          - people waiting on a platform with their suitcases | Train passengers
          - friends and relatives watching a couple get married | Wedding guests
          - supporters cheering for their team from the stands | Sports fans
          - people ordering and eating dinner in a bistro | Restaurant customers
          - journalists shouting questions at a politician | News reporters
      wait:
        columns: [said, option]
        rows:
          - our leading actress is still on her way from the airport | A performer has not arrived.
          - the director wants the sun to come out from behind the clouds | The light is not right.
          - one of the cameras has stopped working | Some equipment is broken.
          - the writers are changing a few of the lines | A script is being revised.
          - the carpenters haven't finished the scenery | A set is not ready.
      ban:
        columns: [said, option]
        rows:
          - don't put anything about today on the Internet | Posting online
          - don't ask the stars to sign anything | Requesting autographs
          - don't stare into the lens while we're shooting | Looking at the camera
          - don't go beyond the gate until we've finished | Leaving the site
          - don't have any food while you're wearing our clothes | Eating in costume
    script: |
      W: Can everyone hear me? Good. I'm Tessa, the assistant director, and I'd like to thank you for being extras in our movie. In today's scene, you'll be playing {{role.said}}. You don't have any lines to learn, so just act naturally and follow my signals. We were supposed to begin at nine, but we'll have to wait about an hour, because {{wait.said}}. That's quite normal in this business, I'm afraid. You'll be paid for the whole day regardless. We have only one strict rule here, and it applies to everybody: {{ban.said}}.
    questions:
      - stem: What roles will the listeners play?
        correct: '{{role.option}}'
        distractorsFrom: role.option
        explanation: Les figurants (« extras ») joueront **« {{role.said}} »**, donc « {{role.option}} », pas « {{distractors[0]}} ».
      - stem: Why is there a delay?
        correct: '{{wait.option}}'
        distractorsFrom: wait.option
        explanation: Il faut attendre car **« {{wait.said}} »**, soit « {{wait.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What is prohibited?
        correct: '{{ban.option}}'
        distractorsFrom: ban.option
        explanation: La seule règle, **« {{ban.said}} »**, interdit « {{ban.option}} ». Elle ne dit rien de « {{distractors[0]}} ».
