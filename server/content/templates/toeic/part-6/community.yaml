exam: TOEIC
part: '6'
templates:
  - id: p6-road-works
    variantCount: 20
    parameters:
      reason:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The road was (1) _____ damaged last winter. | severely | severe | severity | severest | un adverbe devant le participe
          - The road is in need of (1) _____ repairs. | urgent | urgently | urge | urges | un adjectif devant le nom
          - The work will improve the (1) _____ of all road users. | safety | safe | safely | safer | un nom entre the et of
          - The city will also (1) _____ the bicycle lane. | widen | wide | width | widely | un verbe après will
      parking:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Vehicles left there (2) _____. | will be towed | will tow | are towing | have towed | Le sujet subit l’action, d’où le passif
          - Residents (2) _____ a space may use the school lot. | needing | needed | need | are needing | Le nom fait l’action et la phrase a déjà un verbe
          - We ask that each owner (2) _____ his or her car by seven. | move | to move | moving | is moved | Ask that est suivi de la base verbale
          - Please avoid (2) _____ the work trucks. | blocking | to block | block | blocked | Avoid est suivi de -ing
      service:
        columns: [said, option, link]
        rows:
          - The number 14 bus will follow a different route. (3) _____ | Passengers can board it on Oak Street. | bus
          - Trash will be collected earlier than usual. (3) _____ | Please put your bins out the night before. | Trash
          - The water will be shut off on the first morning. (3) _____ | You may wish to fill some bottles beforehand. | water
          - Mail will not be delivered to your door. (3) _____ | Letters can be picked up at the post office. | Mail
      weather:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Work will be postponed (4) _____ it rains. | if | unless | despite | whether | si
          - Work will be postponed (4) _____ heavy rain. | in case of | even if | provided that | as soon as | en cas de
          - Crews cannot lay asphalt (4) _____ the ground is dry. | unless | without | despite | during | à moins que
          - Storms are common in August, (4) _____ delays are possible. | so | nor | whether | despite | donc
    passage: |
      **Notice to residents of Linden Avenue**

      The city will begin resurfacing Linden Avenue on Monday, August 5. {{reason.said}} Crews will work from seven in the morning until five in the afternoon, and the project should take two weeks.

      Parking on the street will not be allowed during working hours. {{parking.said}} Sidewalks will stay open throughout the project.

      One local service will be affected. {{service.said}}

      Please remember that the schedule depends on dry conditions. {{weather.said}} Updates will be posted every Friday on the Web site of the Department of Public Works.
    questions:
      - stem: Blank (1)
        correct: '{{reason.correct}}'
        distractors:
          - '{{reason.distractor1}}'
          - '{{reason.distractor2}}'
          - '{{reason.distractor3}}'
        explanation: 'Il faut ici {{reason.note}} : **{{reason.correct}}**. « {{reason.distractor1}} » n’a pas la bonne nature.'
      - stem: Blank (2)
        correct: '{{parking.correct}}'
        distractors:
          - '{{parking.distractor1}}'
          - '{{parking.distractor2}}'
          - '{{parking.distractor3}}'
        explanation: '{{parking.note}} : il faut **{{parking.correct}}**, et non « {{parking.distractor1}} ».'
      - stem: Blank (3)
        correct: '{{service.option}}'
        distractorsFrom: service.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{service.option}} » prolonge **« {{service.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (4)
        correct: '{{weather.correct}}'
        distractors:
          - '{{weather.distractor1}}'
          - '{{weather.distractor2}}'
          - '{{weather.distractor3}}'
        explanation: 'Le lien logique est « {{weather.note}} » : **{{weather.correct}}**. « {{weather.distractor1}} » rendrait la phrase illogique ou incorrecte.'
  - id: p6-library-extension
    variantCount: 20
    parameters:
      funding:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The project was (1) _____ by private donations. | funded | found | refunded | spent | financé
          - Local businesses (1) _____ most of the money. | donated | dominated | devised | deserved | donner
          - The work was completed within (1) _____. | budget | money | price | wealth | budget
          - A state (1) _____ covered half of the cost. | grant | debt | fare | fine | subvention
      feature:
        columns: [said, option, link]
        rows:
          - The wing contains a recording studio. (2) _____ | Local bands can use its microphones to make albums. | recording studio
          - The roof is covered with solar panels. (2) _____ | They will supply most of the building's power. | solar panels
          - One room displays historic maps of the town. (2) _____ | The oldest of them was drawn in 1790. | historic maps
          - There is a café beside the entrance. (2) _____ | Its drinks may be taken into the reading areas. | café
      visits:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Visits have risen (3) _____ 40 percent in five years. | by | of | at | for | introduit l’ampleur d’une variation
          - Visits have doubled (3) _____ 2020. | since | for | ago | while | donne le point de départ
          - There has been a sharp rise (3) _____ weekday visits. | in | to | at | on | introduit ce qui augmente, après rise
          - It is particularly popular (3) _____ young adults. | among | along | between | into | signifie « parmi »
      ceremony:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (4) _____ is welcome to attend. | Everyone | Every | Both | Whoever | un pronom sujet singulier
          - (4) _____ who come early will receive a free book bag. | Those | Them | This | That | le pronom pluriel qui précède who (« ceux qui »)
          - Visitors can then explore the wing on their (4) _____. | own | self | alone | selves | le mot qui complète on their (« seuls »)
          - Guided tours, all of (4) _____ are free, will follow. | which | them | that | what | un relatif après of, pour relier les propositions
    passage: |
      **Library to open new wing**

      MARLOW FALLS (May 2) — The town library will open its new east wing on Saturday, after eighteen months of construction. {{funding.said}} The extension nearly doubles the space that is open to the public.

      Head librarian Joyce Abara is especially proud of one feature. {{feature.said}}

      The library has become much busier in recent years. {{visits.said}} Ms. Abara believes that this is because many residents now work remotely and want a quiet place outside the home.

      Saturday's ceremony will begin at ten o'clock with a speech by the mayor. {{ceremony.said}}
    questions:
      - stem: Blank (1)
        correct: '{{funding.correct}}'
        distractors:
          - '{{funding.distractor1}}'
          - '{{funding.distractor2}}'
          - '{{funding.distractor3}}'
        explanation: '**{{funding.correct}}** signifie « {{funding.note}} ». « {{funding.distractor1}} » ne convient pas à cette phrase.'
      - stem: Blank (2)
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{feature.option}} » prolonge **« {{feature.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{visits.correct}}'
        distractors:
          - '{{visits.distractor1}}'
          - '{{visits.distractor2}}'
          - '{{visits.distractor3}}'
        explanation: '**{{visits.correct}}** {{visits.note}}. « {{visits.distractor1}} » n’a pas cet emploi.'
      - stem: Blank (4)
        correct: '{{ceremony.correct}}'
        distractors:
          - '{{ceremony.distractor1}}'
          - '{{ceremony.distractor2}}'
          - '{{ceremony.distractor3}}'
        explanation: 'Il faut ici {{ceremony.note}} : **{{ceremony.correct}}**. « {{ceremony.distractor1}} » ne convient pas à cette place.'
  - id: p6-company-merger
    variantCount: 20
    parameters:
      talks:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The two firms (1) _____ in talks since January. | have been | are | will be | being | Since appelle le present perfect
          - Talks between them (1) _____ six months ago. | began | have begun | begin | will begin | Ago impose le prétérit
          - The deal (1) _____ by both boards last week. | was approved | approved | has approved | approves | Le sujet subit l’action, d’où le passif
          - They reached a deal after (1) _____ for a year. | negotiating | negotiate | negotiated | to negotiate | Une préposition est suivie de -ing
      benefit:
        columns: [said, option, link]
        rows:
          - Deliveries will be made on Sundays. (2) _____ | Neither firm currently operates on that day. | Sundays
          - Lockers will be installed in train stations. (2) _____ | Commuters can open them with a code. | Lockers
          - Shipping rates will fall by a tenth. (2) _____ | The lower prices will apply to parcels of all sizes. | rates will fall
          - Service will be extended to Canada. (2) _____ | It will be the first foreign market for either firm. | Canada
      jobs:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (3) _____, managers say that no positions will be lost. | However | Likewise | For example | Moreover | cependant
          - (3) _____, the company plans to hire 200 more drivers. | Instead | Similarly | Therefore | For instance | au lieu de cela
          - Managers have (3) _____ held meetings to reassure them. | therefore | otherwise | whereas | although | par conséquent
          - (3) _____, their worries have proved unfounded. | Fortunately | Consequently | Likewise | Namely | heureusement
      outlook:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Analysts are (4) _____ that it will go ahead. | confident | confidently | confidence | confide | un adjectif attribut
          - A final (4) _____ is expected in November. | decision | decide | decisive | decisively | un nom sujet
          - Until then, the firms will operate (4) _____. | independently | independent | independence | independents | un adverbe qui précise le verbe
          - The firms hope to (4) _____ it by December. | finalize | final | finally | finality | un verbe après hope to
    passage: |
      **Two delivery firms to merge**

      DENVER (June 9) — Arrowline Couriers and Peak Parcel announced yesterday that they will join to form a single company. {{talks.said}} The new business, to be called Arrowpeak, will employ about 2,400 people in six states.

      Executives say that customers will soon notice a difference. {{benefit.said}}

      Some employees had feared that the deal would lead to job cuts. {{jobs.said}} The company's headquarters will remain in Denver, where both firms were founded.

      The agreement must still be reviewed by regulators, a process that usually takes several months. {{outlook.said}}
    questions:
      - stem: Blank (1)
        correct: '{{talks.correct}}'
        distractors:
          - '{{talks.distractor1}}'
          - '{{talks.distractor2}}'
          - '{{talks.distractor3}}'
        explanation: '{{talks.note}} : il faut **{{talks.correct}}**, et non « {{talks.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{benefit.option}} » prolonge **« {{benefit.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{jobs.correct}}'
        distractors:
          - '{{jobs.distractor1}}'
          - '{{jobs.distractor2}}'
          - '{{jobs.distractor3}}'
        explanation: 'Le lien avec la phrase précédente est « {{jobs.note}} » : **{{jobs.correct}}**. « {{jobs.distractor1}} » exprime un autre rapport logique.'
      - stem: Blank (4)
        correct: '{{outlook.correct}}'
        distractors:
          - '{{outlook.distractor1}}'
          - '{{outlook.distractor2}}'
          - '{{outlook.distractor3}}'
        explanation: 'Il faut ici {{outlook.note}} : **{{outlook.correct}}**. « {{outlook.distractor1}} » n’a pas la bonne nature.'
  - id: p6-volunteer-call
    variantCount: 20
    parameters:
      growth:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We expect even (1) _____ crowds than last year. | larger | largest | large | largely | Than appelle un comparatif
          - It will be the (1) _____ festival we have ever held. | biggest | bigger | big | as big | Ever appelle un superlatif
          - We expect twice as (1) _____ visitors as last year. | many | much | more | most | Devant un pluriel, on dit as many… as
          - The event is becoming (1) _____ popular. | increasingly | increasing | increase | increased | Un adverbe modifie l’adjectif
      job:
        columns: [said, option, link]
        rows:
          - We need helpers to direct cars. (2) _____ | They will show drivers where to park. | cars
          - We need helpers in the children's tent. (2) _____ | They will lead games for our youngest visitors. | children's tent
          - We need helpers to take photographs. (2) _____ | They should bring their own cameras. | photographs
          - We need helpers to sort waste. (2) _____ | They will separate glass and cans for recycling. | waste
      training:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You will also take part (3) _____ a short briefing. | in | to | at | of | take part in
          - We will provide you (3) _____ full instructions. | with | of | to | for | provide someone with
          - Your hours will depend (3) _____ your availability. | on | of | from | to | depend on
          - You should also be capable (3) _____ standing for long periods. | of | to | for | in | capable of
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The (4) _____ for applications is June 20. | deadline | delay | headline | duration | date limite
          - Be sure to (4) _____ which day you prefer. | specify | specialize | speak | tell | préciser
          - We will (4) _____ you within a week. | contact | reply | respond | communicate | contacter
          - Places are (4) _____, so do not wait too long. | limited | narrow | brief | slight | limité
    passage: |
      **Volunteers needed for the Bayside Food Festival**

      The Bayside Food Festival returns to Harbor Park on July 15 and 16. {{growth.said}} To make the weekend a success, we need about one hundred volunteers.

      This year, we are particularly short of people for one job. {{job.said}}

      No experience is necessary, but you must be at least eighteen years old and able to work a four-hour shift. {{training.said}} In return for your time, you will receive a festival T-shirt, a meal voucher, and free entry on both days.

      To sign up, complete the form on our Web site. {{closing.said}}
    questions:
      - stem: Blank (1)
        correct: '{{growth.correct}}'
        distractors:
          - '{{growth.distractor1}}'
          - '{{growth.distractor2}}'
          - '{{growth.distractor3}}'
        explanation: '{{growth.note}} : il faut **{{growth.correct}}**, et non « {{growth.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{job.option}}'
        distractorsFrom: job.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{job.option}} » prolonge **« {{job.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{training.correct}}'
        distractors:
          - '{{training.distractor1}}'
          - '{{training.distractor2}}'
          - '{{training.distractor3}}'
        explanation: Retiens la construction **{{training.note}}**. « {{training.distractor1}} » ne s’emploie pas ici.
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: '**{{closing.correct}}** signifie « {{closing.note}} ». « {{closing.distractor1}} » ne convient pas à cette phrase.'
  - id: p6-tenant-notice
    variantCount: 20
    parameters:
      purpose:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Its purpose is (1) _____ the smoke alarms. | to test | tested | tests | is testing | be + to + verbe pour un but
          - It involves (1) _____ the pipes for leaks. | checking | to check | check | checked | involve + -ing
          - It lets us (1) _____ small problems early. | find | to find | finding | found | let + personne + base verbale
          - We will have all heaters (1) _____ at the same time. | serviced | service | to service | services | have + chose + participe passé
      access:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (2) _____, we will enter with our own key. | Otherwise | Likewise | For example | Moreover | sinon
          - We will use our own key (2) _____ we hear from you. | unless | without | despite | except | à moins que
          - Call soon, (2) _____ evening appointments go quickly. | as | due to | despite | so that | car
          - We can come (2) _____ in the morning or after lunch. | either | both | neither | whether | soit, en paire avec or
      improvement:
        columns: [said, option, link]
        rows:
          - The laundry room is getting new dryers. (3) _____ | These machines will accept payment by card. | dryers
          - A bicycle shed has been built in the yard. (3) _____ | It has racks for thirty bikes. | bicycle shed
          - The hallways will be repainted next month. (3) _____ | You can vote for their color in the lobby. | repainted
          - The elevator has finally been repaired. (3) _____ | Thank you for putting up with the stairs. | elevator
      payment:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Many tenants find this method more (4) _____. | convenient | conveniently | convenience | conveniences | un adjectif, attribut du complément
          - A receipt is sent to you (4) _____. | automatically | automatic | automate | automation | un adverbe qui précise le verbe
          - (4) _____ takes only two minutes. | Registration | Registered | Registers | Registrable | un nom sujet
          - You can also (4) _____ repairs there. | request | requesting | requested | requester | une base verbale après can
    passage: |
      **To all tenants of Cedar Court**

      The annual inspection of all apartments will take place during the week of November 6. {{purpose.said}} Each visit will last about twenty minutes, and you do not have to be at home.

      If you would like to be present, call the management office to choose a time. {{access.said}} Please keep any pets in a closed room on the day.

      We also have some good news about the building. {{improvement.said}}

      Finally, remember that rent can now be paid through our Web site. {{payment.said}}

      Rosa Delgado, Property Manager
    questions:
      - stem: Blank (1)
        correct: '{{purpose.correct}}'
        distractors:
          - '{{purpose.distractor1}}'
          - '{{purpose.distractor2}}'
          - '{{purpose.distractor3}}'
        explanation: 'Retiens la construction **{{purpose.note}}** : il faut **{{purpose.correct}}**, et non « {{purpose.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{access.correct}}'
        distractors:
          - '{{access.distractor1}}'
          - '{{access.distractor2}}'
          - '{{access.distractor3}}'
        explanation: '**{{access.correct}}** signifie « {{access.note}} ». « {{access.distractor1}} » donnerait une phrase illogique ou incorrecte.'
      - stem: Blank (3)
        correct: '{{improvement.option}}'
        distractorsFrom: improvement.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{improvement.option}} » prolonge **« {{improvement.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (4)
        correct: '{{payment.correct}}'
        distractors:
          - '{{payment.distractor1}}'
          - '{{payment.distractor2}}'
          - '{{payment.distractor3}}'
        explanation: 'Il faut ici {{payment.note}} : **{{payment.correct}}**. « {{payment.distractor1}} » n’a pas la bonne nature.'
  - id: p6-conference-invitation
    variantCount: 20
    parameters:
      praise:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Your latest book, (1) _____ I read this summer, is superb. | which | that | what | whom | reprend une chose après une virgule
          - Colleagues (1) _____ have heard you speak praise your clarity. | who | which | whose | whom | reprend des personnes, sujet du verbe
          - You are a researcher (1) _____ ideas have changed our field. | whose | who | which | whom | exprime la possession
          - (1) _____ you have achieved in Durban is remarkable. | What | That | Which | Whose | signifie « ce que », sans antécédent
      session:
        columns: [said, option, link]
        rows:
          - You would join a panel with two mayors. (2) _____ | Both of them lead large coastal cities. | two mayors
          - You would give the closing speech. (2) _____ | This final address usually lasts forty minutes. | closing speech
          - You would run a workshop for students. (2) _____ | Most of them are in their final year of study. | students
          - You would lead a walk through the old port. (2) _____ | That district has recently been redeveloped. | old port
      expenses:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We would also (3) _____ you for meals. | reimburse | return | restore | recover | rembourser
          - We would also (3) _____ the cost of taxis. | cover | hide | spend | invest | prendre en charge
          - Your registration fee would be (3) _____. | waived | waved | wasted | weighed | offert, non facturé
          - Our office would make all the travel (3) _____. | arrangements | agreements | arguments | attachments | préparatifs
      reply:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - I would be grateful if you (4) _____ reply before then. | could | must | shall | are | La demande polie se dit I would be grateful if you could
          - We would therefore appreciate (4) _____ from you soon. | hearing | to hear | hear | heard | Appreciate est suivi de -ing
          - As soon as you (4) _____, we will add your name. | accept | will accept | accepted | accepting | Après as soon as, le présent exprime l’avenir
          - It (4) _____ to all members at that time. | will be sent | will send | sends | is sending | Le sujet subira l’action, d’où le futur passif
    passage: |
      Dear Dr. Mbeki,

      I am writing on behalf of the Society of Urban Planners to invite you to speak at our annual conference, which will be held in Lisbon from March 10 to 12. {{praise.said}} We are sure that our members would learn a great deal from you.

      We have a particular session in mind. {{session.said}}

      The society would pay for your flights and for three nights at the conference hotel. {{expenses.said}}

      We hope to publish the program in early December. {{reply.said}} Please let me know if you need any more information.

      Sincerely,
      Joana Teles, Program Chair
    questions:
      - stem: Blank (1)
        correct: '{{praise.correct}}'
        distractors:
          - '{{praise.distractor1}}'
          - '{{praise.distractor2}}'
          - '{{praise.distractor3}}'
        explanation: '**{{praise.correct}}** {{praise.note}}. « {{praise.distractor1}} » ne peut pas remplir cette fonction.'
      - stem: Blank (2)
        correct: '{{session.option}}'
        distractorsFrom: session.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{session.option}} » prolonge **« {{session.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{expenses.correct}}'
        distractors:
          - '{{expenses.distractor1}}'
          - '{{expenses.distractor2}}'
          - '{{expenses.distractor3}}'
        explanation: '**{{expenses.correct}}** signifie « {{expenses.note}} ». « {{expenses.distractor1}} » ne convient pas à cette phrase.'
      - stem: Blank (4)
        correct: '{{reply.correct}}'
        distractors:
          - '{{reply.distractor1}}'
          - '{{reply.distractor2}}'
          - '{{reply.distractor3}}'
        explanation: '{{reply.note}} : il faut **{{reply.correct}}**, et non « {{reply.distractor1}} ».'
  - id: p6-museum-membership
    variantCount: 20
    parameters:
      support:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We rely (1) _____ donations to keep it open. | on | of | to | in | rely on
          - It consists (1) _____ more than 9,000 pieces. | of | on | from | at | consist of
          - Some pieces date back (1) _____ the twelfth century. | to | at | in | since | date back to
          - It is famous (1) _____ its Venetian vases. | for | of | at | by | famous for
      benefit:
        columns: [said, option, link]
        rows:
          - You can now visit our storage rooms. (2) _____ | They contain pieces that are never on display. | storage rooms
          - You can now bring one guest for free. (2) _____ | It need not be the same person each time. | one guest
          - You can now take a monthly pottery class. (2) _____ | All clay and tools are provided. | pottery class
          - You now get a discount in our restaurant. (2) _____ | It applies to both lunch and dinner. | restaurant
      price:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Students are (3) _____ for a reduced rate. | eligible | legible | capable | possible | qui a droit à
          - A family plan is also (3) _____. | available | vacant | capable | spare | disponible
          - The fee can be paid in monthly (3) _____. | installments | installations | instances | institutions | versements échelonnés
          - It pays for itself after (3) _____ four visits. | only | alone | lonely | single | seulement
      card:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Your card (4) _____ to you within a week. | will be mailed | has mailed | is mailing | mailing | Le sujet subira l’action, d’où le futur passif
          - Your benefits will start as soon as you (4) _____. | pay | will pay | paid | paying | Après as soon as, le présent exprime l’avenir
          - Anyone (4) _____ this month will receive a free catalog. | joining | joined | joins | join | Le sujet fait l’action et la phrase a déjà un verbe
          - Remember (4) _____ a photograph for your card. | to provide | providing | provide | provided | Remember to signifie « penser à faire »
    passage: |
      **Become a Friend of the Ashgrove Museum**

      The Ashgrove Museum holds one of the finest collections of glass and ceramics in the region. {{support.said}} By becoming a Friend, you will help us to care for these objects and to share them with thousands of schoolchildren every year.

      Friends enjoy free admission all year round, and this season we have added a new benefit. {{benefit.said}}

      Membership costs $60 a year for one person. {{price.said}}

      You can join at the ticket desk or on our Web site. {{card.said}} We look forward to welcoming you soon.
    questions:
      - stem: Blank (1)
        correct: '{{support.correct}}'
        distractors:
          - '{{support.distractor1}}'
          - '{{support.distractor2}}'
          - '{{support.distractor3}}'
        explanation: Retiens la construction **{{support.note}}**. « {{support.distractor1}} » ne s’emploie pas ici.
      - stem: Blank (2)
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{benefit.option}} » prolonge **« {{benefit.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{price.correct}}'
        distractors:
          - '{{price.distractor1}}'
          - '{{price.distractor2}}'
          - '{{price.distractor3}}'
        explanation: '**{{price.correct}}** signifie « {{price.note}} ». « {{price.distractor1}} » ne convient pas à cette phrase.'
      - stem: Blank (4)
        correct: '{{card.correct}}'
        distractors:
          - '{{card.distractor1}}'
          - '{{card.distractor2}}'
          - '{{card.distractor3}}'
        explanation: '{{card.note}} : il faut **{{card.correct}}**, et non « {{card.distractor1}} ».'
