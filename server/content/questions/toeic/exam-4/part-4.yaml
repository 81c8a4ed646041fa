exam: TOEIC
part: '4'
collection: toeic-4
groups:
  - id: toeic-4-p4-01
    intro: announcement
    script: |
      M: Attention, all warehouse staff. Starting at two o'clock today, contractors will be repainting the floor markings in aisles ten through fifteen. The paint needs six hours to dry, so those aisles will be off limits for the rest of the day. If any of your orders include items stored there, please collect those items first, before you take your lunch break. The smell may be quite strong, so we'll be keeping the loading doors open all afternoon. It's only five degrees outside, so I suggest you get a jacket from your locker. If you have an urgent order after two, speak to Carla in the dispatch office.
    questions:
      - stem: 'What will happen this afternoon?'
        correct: 'Maintenance work'
        distractors:
          - 'A safety inspection'
          - 'An inventory count'
          - 'A staff luncheon'
        explanation: >-
          On repeint le marquage au sol. Les allées ne ferment pas pour un inventaire.
        difficulty: 1
      - stem: 'What should listeners do before lunch?'
        correct: 'Retrieve certain items'
        distractors:
          - 'Move their cars'
          - 'Empty out their lockers'
          - 'Close the loading doors'
        explanation: >-
          Ils doivent prendre les articles des allées concernées. Les portes resteront ouvertes.
        difficulty: 2
      - stem: 'Why does the speaker recommend a jacket?'
        correct: 'The building will be cold.'
        distractors:
          - 'Paint could stain clothing.'
          - 'Staff will work outdoors.'
          - 'Clients will be visiting.'
        explanation: >-
          Les portes seront ouvertes par cinq degrés. Le personnel reste pourtant à l’intérieur.
        difficulty: 2
  - id: toeic-4-p4-02
    intro: telephone message
    script: |
      W: Hi, Mr. Brandt. This is Alicia from Stonegate Builders, calling about the extension to your dental clinic. The gray floor tiles you selected have been discontinued, unfortunately. The manufacturer makes a very similar tile in a slightly lighter shade, and it's actually two dollars cheaper per square foot. I left a sample with your receptionist this morning. Now, I know you like to take your time with these decisions, but the installers are booked for Monday. The supplier closes at five today and doesn't open on weekends. You can reach me on my mobile phone, as I'll be at another site all afternoon.
    questions:
      - stem: 'What problem does the speaker report?'
        correct: 'A product is unavailable.'
        distractors:
          - 'A price has gone up.'
          - 'A floor was badly installed.'
          - 'A worker is ill.'
        explanation: >-
          **Discontinued** signifie que le produit n’est plus fabriqué. Son remplaçant est même moins cher.
        difficulty: 2
      - stem: 'What did the speaker do this morning?'
        correct: 'She dropped off a sample.'
        distractors:
          - 'She had a dental appointment.'
          - 'She paid a supplier.'
          - 'She measured a room.'
        explanation: >-
          Elle a laissé un échantillon à l’accueil. Elle n’est pas une patiente du cabinet.
        difficulty: 1
      - stem: 'Why does the speaker say, "the installers are booked for Monday"?'
        correct: 'To encourage a quick decision'
        distractors:
          - 'To apologize for a delay'
          - 'To refuse a new project'
          - 'To suggest another company'
        explanation: >-
          Il faut commander aujourd’hui pour poser lundi. Aucun retard n’a encore eu lieu.
        difficulty: 3
  - id: toeic-4-p4-03
    intro: tour information
    script: |
      M: Welcome to the Harlow Falls hydroelectric station. My name's Greg, and I worked here as an engineer for thirty years before I retired and began showing visitors around. This station supplies electricity to about ninety thousand homes. We'll start in the turbine hall, and then walk along the top of the dam, where you'll have a wonderful view of the valley. We usually finish in the control room, but new computers are being installed there, so today we'll see the fish ladder instead. Now, the turbines are extremely loud. Before we go in, please take a pair of earplugs from this basket.
    questions:
      - stem: 'What does the speaker say about himself?'
        correct: 'He is a former engineer.'
        distractors:
          - 'He designed the dam.'
          - 'He lives in the valley.'
          - 'He is planning to retire soon.'
        explanation: >-
          Il a été ingénieur trente ans. Il est déjà à la retraite.
        difficulty: 1
      - stem: 'Why has the tour been changed?'
        correct: 'Equipment is being installed.'
        distractors:
          - 'The weather is poor.'
          - 'The group is too large.'
          - 'A walkway is flooded.'
        explanation: >-
          On installe des ordinateurs en salle de contrôle. La promenade sur le barrage est maintenue.
        difficulty: 2
      - stem: 'What are listeners asked to take?'
        correct: 'Hearing protection'
        distractors:
          - 'A hard hat'
          - 'A visitor badge'
          - 'A map of the station'
        explanation: >-
          Les **earplugs** sont des bouchons d’oreilles. Aucun casque n’est distribué.
        difficulty: 1
  - id: toeic-4-p4-04
    intro: advertisement
    script: |
      W: Is your small business spending too much time on computer problems? Let Nimbus Desk take care of them. For one flat monthly fee, our technicians will keep your software up to date, protect your files, and answer your questions. And unlike other providers, we never close. Call us at three in the morning on a holiday, and a real person will pick up. That's why more than two thousand companies across the region rely on us. Not sure which plan you need? Visit our Web site before the end of April and fill out a short questionnaire, and we'll evaluate your network's security absolutely free.
    questions:
      - stem: 'What is being advertised?'
        correct: 'Technical support'
        distractors:
          - 'Office furniture'
          - 'Accounting software'
          - 'A telephone answering machine'
        explanation: >-
          Des techniciens gèrent tes soucis informatiques. Ils mettent les logiciels à jour, sans en vendre.
        difficulty: 1
      - stem: 'How does the company differ from its competitors?'
        correct: 'It is always open.'
        distractors:
          - 'It has the lowest fees.'
          - 'It has more branches.'
          - 'It requires no contract.'
        explanation: >-
          **Unlike other providers, we never close**. Le tarif est fixe, pas forcément le plus bas.
        difficulty: 2
      - stem: 'How can listeners get a free service?'
        correct: 'By completing a form'
        distractors:
          - 'By referring another business'
          - 'By calling on a holiday'
          - 'By paying for a year'
        explanation: >-
          Il faut remplir un questionnaire. L’appel un jour férié illustre seulement la disponibilité.
        difficulty: 2
  - id: toeic-4-p4-05
    intro: news report
    script: |
      M: In local business news, Verdana Growers announced today that it will convert the former Millbrook shoe factory into an indoor farm. The building, which has stood empty for eleven years, will be used to grow lettuce and herbs under artificial light. Company president Joanne Pike said the site was chosen mainly because it's right next to the highway, allowing produce to reach city stores within an hour. The farm is expected to employ eighty people when it opens next fall. Residents who'd like to learn more can attend an information session at the public library on Tuesday evening. Now here's Dana with the weekend sports.
    questions:
      - stem: 'What is the report mainly about?'
        correct: 'A new use for a building'
        distractors:
          - 'A factory closure'
          - 'A highway expansion'
          - 'Rising food prices'
        explanation: >-
          L’ancienne usine devient une ferme. Sa fermeture remonte à onze ans.
        difficulty: 2
      - stem: 'Why was the site chosen?'
        correct: 'It has good road access.'
        distractors:
          - 'It was inexpensive.'
          - 'It gets plenty of sunlight.'
          - 'It is near a university.'
        explanation: >-
          Le site borde l’autoroute. Les cultures pousseront sous lumière artificielle.
        difficulty: 2
      - stem: 'What will take place on Tuesday?'
        correct: 'A public meeting'
        distractors:
          - 'A grand opening'
          - 'A sports competition'
          - 'A job interview'
        explanation: >-
          Une réunion d’information est prévue. L’ouverture aura lieu à l’automne.
        difficulty: 1
  - id: toeic-4-p4-06
    intro: excerpt from a meeting
    script: |
      W: Before we open the pharmacy, I have a quick update. Last month we started sending customers a text message when their prescriptions are ready. Some of you doubted that it would make much difference. Well, have you heard the phone ring lately? That's given us all more time to spend with people at the counter. However, we only have mobile numbers for about sixty percent of our customers. So, starting today, please confirm each person's contact details when they pay. It should only take a few seconds. I've taped a reminder next to each cash register, and we'll look at the figures again in two weeks.
    questions:
      - stem: 'Where do the listeners work?'
        correct: 'At a pharmacy'
        distractors:
          - 'At a call center'
          - 'At a mobile phone store'
          - 'At a bank'
        explanation: >-
          **Pharmacy** et **prescriptions** situent la scène. Le téléphone n’est qu’un outil.
        difficulty: 1
      - stem: 'What does the speaker imply when she says, "have you heard the phone ring lately"?'
        correct: 'A new service is effective.'
        distractors:
          - 'A telephone needs to be repaired.'
          - 'Business has been slow.'
          - 'She is expecting a call.'
        explanation: >-
          Grâce aux SMS, les clients n’appellent plus. Ce silence est un succès, pas une panne.
        difficulty: 3
      - stem: 'What are listeners asked to do?'
        correct: 'Verify customer information'
        distractors:
          - 'Put up some signs'
          - 'Arrive earlier'
          - 'Count some cash'
        explanation: >-
          Ils doivent confirmer les coordonnées. Elle a déjà affiché les rappels.
        difficulty: 2
  - id: toeic-4-p4-07
    intro: introduction
    script: |
      M: Good evening, and welcome to the annual Design in Industry Awards. This year's top prize goes to Farah Nasser. While volunteering at a rural hospital, Ms. Nasser noticed that vaccines were often spoiled during power cuts. She spent the next four years developing a portable refrigerator that stays cold for a week without electricity. It's now used in more than thirty countries. She has told us that she'll use tonight's prize money to fund scholarships for young engineers. Before I invite her to the stage, please turn your attention to the screen behind me for a short film about her work.
    questions:
      - stem: 'What did Ms. Nasser develop?'
        correct: 'A cooling device'
        distractors:
          - 'A new vaccine'
          - 'An electric generator'
          - 'A hospital database'
        explanation: >-
          Elle a conçu un réfrigérateur portable. Il conserve des vaccins qu’elle n’a pas créés.
        difficulty: 2
      - stem: 'How will Ms. Nasser use the prize money?'
        correct: 'To support students'
        distractors:
          - 'To build a rural hospital'
          - 'To travel overseas'
          - 'To produce a film'
        explanation: >-
          Les **scholarships** sont des bourses d’études. L’hôpital est le lieu de son bénévolat passé.
        difficulty: 2
      - stem: 'What will listeners do next?'
        correct: 'Watch a video'
        distractors:
          - 'Hear Ms. Nasser speak'
          - 'Have dinner'
          - 'Vote for a winner'
        explanation: >-
          Le film passe **before** sa montée sur scène. Son intervention viendra après.
        difficulty: 1
  - id: toeic-4-p4-08
    intro: recorded message
    script: |
      W: You have reached Tri-County Gas and Electric. We are aware that last night's windstorm has left customers in the Ashby area without power. Our crews are removing fallen branches from the lines, and we expect service to be restored by six this evening. There is no need to report this outage. In the meantime, the Ashby Community Center is open to anyone who needs to charge a phone or get a hot drink. Please note that because of the high number of calls, we are unable to answer billing questions by telephone today. To view or pay your bill, please use our mobile application.
    questions:
      - stem: 'What caused the problem?'
        correct: 'Severe weather'
        distractors:
          - 'A computer failure'
          - 'Road construction'
          - 'A gas leak'
        explanation: >-
          **Windstorm** désigne une tempête. Le gaz figure seulement dans le nom de l’entreprise.
        difficulty: 1
      - stem: 'What can people do at the community center?'
        correct: 'Charge their devices'
        distractors:
          - 'Report an outage'
          - 'Pay their bills'
          - 'Borrow a heater'
        explanation: >-
          On peut y recharger un téléphone. Les factures se règlent dans l’application.
        difficulty: 2
      - stem: 'What is unavailable by phone today?'
        correct: 'Help with billing'
        distractors:
          - 'Emergency assistance'
          - 'News about repairs'
          - 'Service in other languages'
        explanation: >-
          Les **billing questions** ne sont pas traitées. Le message informe bien sur les réparations.
        difficulty: 2
  - id: toeic-4-p4-09
    intro: instructions
    passage: |
      | Bin | Material |
      | --- | --- |
      | Blue | Cardboard |
      | Green | Wood |
      | Red | Metal |
      | Yellow | Plastic |
    script: |
      M: Good morning, everyone. Since it's your first day on this construction site, let me explain how we handle waste. Our client wants this library to earn an environmental certificate, which means we have to recycle at least eighty percent of what we throw away. You'll see four colored bins near the gate. Normally you can use any of them, but the one for wood is completely full, and it won't be emptied until tomorrow. For today, stack that material neatly beside the fence. All right, before you pick up any tools, follow me to the trailer so we can take photos for your identification badges.
    questions:
      - stem: 'Who most likely are the listeners?'
        correct: 'New construction workers'
        distractors:
          - 'Environmental inspectors'
          - 'Library volunteers'
          - 'Garbage truck drivers'
        explanation: >-
          C’est leur premier jour sur le chantier. La bibliothèque est le bâtiment à construire.
        difficulty: 1
      - stem: 'Look at the graphic. Which bin cannot be used today?'
        correct: 'The green bin'
        distractors:
          - 'The blue bin'
          - 'The red bin'
          - 'The yellow bin'
        explanation: >-
          La benne à bois est pleine : c’est la verte. La bleue reçoit le carton.
        difficulty: 1
      - stem: 'What will the listeners do next?'
        correct: 'Have their pictures taken'
        distractors:
          - 'Pick up their tools'
          - 'Repair a fence'
          - 'Unload a trailer'
        explanation: >-
          Ils vont faire les photos des badges. Les outils viendront ensuite.
        difficulty: 2
  - id: toeic-4-p4-10
    intro: telephone message
    passage: |
      | Item | Quantity |
      | --- | --- |
      | Round tables | 25 |
      | Folding chairs | 200 |
      | Outdoor heaters | 6 |
      | String lights | 12 |
    script: |
      W: Hello, this is Monica Reyes from the Fairview Botanical Garden. I'm calling about the rental order for our fund-raising dinner on Saturday. I've just seen that the evening will be much colder than we expected, so I'd like to change that six on the order form to a ten. Everything else can stay as it is. Also, please tell your driver not to use the main entrance, because we'll be open to the public until five. The service gate on Willow Road is much closer to the lawn anyway. Could you e-mail me a revised invoice today? Our treasurer has to approve it before she leaves tomorrow.
    questions:
      - stem: 'What event is the speaker organizing?'
        correct: 'A charity dinner'
        distractors:
          - 'A gardening workshop'
          - 'A wedding reception'
          - 'An outdoor concert'
        explanation: >-
          **Fund-raising dinner** désigne un dîner de collecte de fonds. Le jardin n’est que le lieu.
        difficulty: 1
      - stem: 'Look at the graphic. Which item does the speaker want more of?'
        correct: 'Outdoor heaters'
        distractors:
          - 'Round tables'
          - 'Folding chairs'
          - 'String lights'
        explanation: >-
          La quantité six correspond aux chauffages. Les guirlandes restent à douze.
        difficulty: 2
      - stem: 'What should the driver do?'
        correct: 'Use a side entrance'
        distractors:
          - 'Arrive after five o''clock'
          - 'Park on the lawn'
          - 'Collect a payment'
        explanation: >-
          Il doit passer par la **service gate**. Cinq heures est l’heure de fermeture au public.
        difficulty: 2
