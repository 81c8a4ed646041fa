exam: TOEIC
part: '5'
templates:
  - id: p5-simple-past
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The store _____ two years ago. | opened | has opened | opens | will open | two years ago
          - Ms. Kaya _____ the contract yesterday. | signed | has signed | signs | signing | yesterday
          - We _____ our old warehouse last spring. | sold | have sold | sell | are sold | last spring
          - Mr. Brandt _____ the firm in 2014. | joined | has joined | joins | joining | in 2014
          - The last shuttle _____ ten minutes ago. | left | has left | leaves | will leave | ten minutes ago
          - Profits _____ slightly last quarter. | fell | have fallen | fall | falling | last quarter
          - The board _____ last Tuesday. | met | has met | meets | meeting | last Tuesday
          - Our designer _____ an award last night. | won | has won | wins | is won | last night
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le repère « {{item.note}} » situe l’action dans un passé terminé : prétérit, **{{item.correct}}**. Le present perfect « {{item.distractor1}} » est impossible avec un tel repère.'
        difficulty: 1
  - id: p5-present-perfect-since
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - Ms. Amari _____ here since 2018. | has worked | works | is working | will work
          - Ticket prices _____ twice since January. | have risen | rise | are rising | rising
          - The pool _____ closed since Monday. | has been | is | will be | being
          - We _____ Mr. Cho since he was an intern. | have known | know | are knowing | will know
          - Since its launch, the app _____ a million users. | has attracted | attracts | is attracted | attracting
          - The Novaks _____ this hotel since 1995. | have owned | own | are owning | will own
          - Our team _____ steadily since the merger. | has grown | grows | growing | will grow
          - I _____ three offers since I posted my résumé. | have received | receive | am received | receiving
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Avec **since**, l’action part du passé et va jusqu’à maintenant : present perfect, **{{item.correct}}**. Le présent « {{item.distractor1}} » est un calque du français.'
        difficulty: 2
  - id: p5-passive-voice
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The invoices _____ to clients every Friday. | are sent | send | are sending | have sent
          - This bridge _____ in 1962. | was built | built | has built | building
          - The winner _____ by a jury tomorrow. | will be chosen | will choose | chooses | is choosing
          - Helmets must _____ at all times. | be worn | wear | be wearing | have worn
          - The roof _____ by a local firm right now. | is being repaired | is repairing | repairs | has repaired
          - Your request _____ by the manager. | has been approved | has approved | approves | is approving
          - The keys _____ in the lobby yesterday. | were found | found | have found | were finding
          - Lunch _____ in the price of the tour. | is included | includes | is including | has included
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le sujet subit l’action : il faut le passif, be + participe passé, soit **{{item.correct}}**. À l’actif, « {{item.distractor1}} » ferait du sujet l’auteur de l’action.'
        difficulty: 2
  - id: p5-gerund-after-verb
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please avoid _____ near the loading dock. | parking | to park | park | parked | avoid
          - We are considering _____ a second chef. | hiring | to hire | hire | hired | consider
          - Have you finished _____ the report? | writing | to write | write | written | finish
          - Ms. Toure suggested _____ the meeting. | postponing | to postpone | postpone | postponed | suggest
          - Would you mind _____ a few minutes? | waiting | to wait | wait | waited | mind
          - Mr. Lim enjoys _____ new employees. | training | to train | train | trains | enjoy
          - The job involves _____ abroad. | traveling | to travel | traveled | travels | involve
          - Late bidders risk _____ the contract. | losing | to lose | lose | lost | risk
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le verbe **{{item.note}}** se construit avec la forme en -ing : **{{item.correct}}**. L’infinitif « {{item.distractor1}} » est un calque du français.'
        difficulty: 2
  - id: p5-infinitive-after-verb
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The supplier agreed _____ its prices. | to lower | lowering | lower | lowered | agree
          - We hope _____ the project by May. | to complete | completing | complete | completed | hope
          - Ms. Reyes has decided _____ early. | to retire | retiring | retire | retired | decide
          - The crew managed _____ the leak. | to stop | stopping | stop | stopped | manage
          - We cannot afford _____ the machines. | to replace | replacing | replace | replaced | afford
          - The airline refused _____ the ticket. | to refund | refunding | refunded | refunds | refuse
          - The driver failed _____ the accident. | to report | reporting | report | reported | fail
          - The landlord promised _____ the heater. | to fix | fixing | fix | fixed | promise
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le verbe **{{item.note}}** est suivi de to + base verbale : **{{item.correct}}**. La forme « {{item.distractor1}} » ne s’emploie pas après lui.'
        difficulty: 1
  - id: p5-gerund-after-to
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We look forward to _____ from you. | hearing | hear | heard | hears | look forward to
          - The firm is committed to _____ its waste. | reducing | reduce | reduced | reduction | be committed to
          - Our nurses are used to _____ at night and rarely complain. | working | work | worked | works | be used to
          - Residents object to _____ for parking. | paying | pay | paid | pays | object to
          - In addition to _____ our own bread, we make cakes. | baking | bake | baked | bakes | in addition to
          - Prior to _____ the plane, show your passport. | boarding | board | boarded | boards | prior to
          - The charity is dedicated to _____ the forest. | protecting | protect | protected | protection | be dedicated to
          - When it comes to _____ a contract, ask Ms. Bell. | negotiating | negotiate | negotiated | negotiation | when it comes to
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Dans **{{item.note}}**, to est une préposition : le verbe qui suit prend -ing, **{{item.correct}}**. La base verbale « {{item.distractor1}} » est le piège classique.'
        difficulty: 3
  - id: p5-subject-verb-agreement
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The cost of the repairs _____ still unknown. | is | are | be | being | cost
          - The results of the survey _____ published yesterday. | were | was | been | being | results
          - Each of the rooms _____ a balcony. | has | have | having | to have | each
          - Employees in this department _____ special badges. | wear | wears | wearing | to wear | employees
          - The list of speakers _____ two economists. | includes | include | including | inclusion | list
          - The boxes near the door _____ glassware. | contain | contains | containing | container | boxes
          - One of the printers _____ more toner. | needs | need | needing | to need | one
          - The prices on our Web site _____ by season. | vary | varies | varying | various | prices
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le verbe s’accorde avec le noyau du sujet, « {{item.note}} », et non avec le nom le plus proche : **{{item.correct}}**, pas « {{item.distractor1}} ».'
        difficulty: 2
  - id: p5-present-in-time-clause
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We will call you as soon as your order _____. | arrives | will arrive | arrived | arriving | as soon as
          - When Ms. Wu _____, she will sign the forms. | returns | will return | returned | returning | when
          - Work will start once the city _____ a permit. | issues | will issue | issued | issuing | once
          - The shop will stay open until the last customer _____. | leaves | will leave | left | leaving | until
          - Snacks will be served after the lecture _____. | ends | will end | ended | to end | after
          - We will test the microphones before the show _____. | begins | will begin | began | to begin | before
          - I will greet the guests while you _____ the room. | prepare | will prepare | prepared | to prepare | while
          - You will get a reminder when your card _____. | expires | will expire | expired | expiring | when
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Après **{{item.note}}**, l’anglais exprime l’avenir avec le présent : **{{item.correct}}**. Le futur « {{item.distractor1}} » est un calque du français.'
        difficulty: 2
  - id: p5-conditionals
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - If it _____ tomorrow, the picnic will be moved indoors. | rains | will rain | rained | would rain | Avec will dans la principale, if est suivi du présent
          - If we _____ more space, we would hire more staff. | had | would have | have | will have | Avec would dans la principale, if est suivi du prétérit
          - If I _____ about the delay, I would have called. | had known | would know | know | have known | Avec would have dans la principale, if est suivi du past perfect
          - If she had left earlier yesterday, she _____ that train. | would have caught | will catch | catches | has caught | Un regret sur le passé demande would have + participe
          - If I were you, I _____ the offer. | would accept | will accept | accept | have accepted | Après if I were, la principale prend would
          - If you order today, we _____ your parcel tomorrow. | will ship | would have shipped | shipped | had shipped | Une condition réelle au présent appelle will
          - _____ you need help, please dial zero. | Should | Would | Had | Were | L’inversion avec should remplace if
          - Had the parts _____ on time, we would have finished. | arrived | arrive | arriving | to arrive | Had + sujet + participe remplace if + past perfect
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '{{item.note}} : il faut **{{item.correct}}**. « {{item.distractor1}} » ne respecte pas cette concordance.'
        difficulty: 3
  - id: p5-mandative-subjunctive
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The auditor recommended that the firm _____ its records. | update | to update | updating | is updated | recommend
          - It is essential that every guest _____ informed. | be | being | to be | been | essential
          - We ask that each driver _____ a logbook. | keep | to keep | keeping | is kept | ask
          - The client insisted that Mr. Paz _____ the meeting. | attend | to attend | attending | attendance | insist
          - The law requires that each label _____ all ingredients. | list | to list | listing | is listed | require
          - I suggest that she _____ for the post. | apply | to apply | applying | application | suggest
          - They requested that the hotel _____ a shuttle. | arrange | to arrange | arranging | arrangement | request
          - It is vital that the door _____ locked. | remain | to remain | remaining | remainder | vital
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Après **{{item.note}} that**, emploie le subjonctif, c’est-à-dire la base verbale à toutes les personnes : **{{item.correct}}**. « {{item.distractor1}} » ne convient pas à cette structure.'
        difficulty: 3
  - id: p5-reduced-relative-clause
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - Items _____ online can be returned in any store. | purchased | purchasing | are purchased | purchase
          - Passengers _____ to Lima should go to Gate 4. | flying | flown | are flying | fly
          - The report _____ by Ms. Sato is very clear. | written | writing | wrote | was written
          - Anyone _____ to volunteer should see Mr. Eze. | wishing | wished | wishes | is wishing
          - Applications _____ after Friday will be rejected. | submitted | submitting | are submitted | submit
          - The road _____ to the plant is closed. | leading | led | leads | is leading
          - Furniture _____ of oak lasts for decades. | made | making | is made | makes
          - Boxes _____ chemicals must be labeled. | containing | contained | contain | are containing
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'La phrase a déjà un verbe conjugué : il faut un participe, en -ing si le nom agit, passé s’il subit. C’est donc **{{item.correct}}**, et non « {{item.distractor1}} ».'
        difficulty: 3
  - id: p5-perfect-with-by
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - By the time we arrived, the talk _____. | had started | has started | starts | will start | passé, d’où le past perfect
          - By next June, Ms. Ito _____ here for ten years. | will have worked | has worked | worked | had worked | futur, d’où le future perfect
          - The shop _____ all its stock before the sale ended. | had sold | has sold | sells | will sell | passé, d’où le past perfect
          - By the end of next week, we _____ every candidate. | will have interviewed | have interviewed | interviewed | had interviewed | futur, d’où le future perfect
          - Mr. Roos realized that he _____ his badge at home. | had left | has left | leaves | will leave | passé, d’où le past perfect
          - By this time tomorrow, the plane _____. | will have landed | has landed | landed | had landed | futur, d’où le future perfect
          - Before she moved to Oslo, Ms. Gil _____ snow. | had never seen | has never seen | never sees | will never see | passé, d’où le past perfect
          - By the time you return next month, the painters _____. | will have finished | have finished | finished | had finished | futur, d’où le future perfect
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'L’action est achevée avant un repère {{item.note}} : **{{item.correct}}**. « {{item.distractor1}} » relierait l’action au présent.'
        difficulty: 3
  - id: p5-causatives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We had the carpets _____ last week. | cleaned | clean up | to clean | cleaning | have + chose + participe passé
          - The manager let us _____ early. | leave | to leave | leaving | left | let + personne + base verbale
          - The delay made us _____ our connection. | miss | to miss | missing | missed | make + personne + base verbale
          - This pass allows you _____ any bus. | to take | take | taking | taken | allow + personne + to
          - Please have your assistant _____ me tomorrow. | call | to call | called | calls | have + personne + base verbale
          - I need to get my passport _____. | renewed | renew | to renew | renews | get + chose + participe passé
          - We encourage staff _____ to work. | to cycle | cycle | cycled | cycles | encourage + personne + to
          - Fog prevented the ferry from _____. | sailing | sail | to sail | sailed | prevent from + -ing
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Retiens la construction **{{item.note}}** : **{{item.correct}}**. « {{item.distractor1}} » ne s’y insère pas.'
        difficulty: 3
