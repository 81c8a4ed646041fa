exam: TOEIC
part: '5'
templates:
  - id: p5-verb-noun-collocations
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We must work late to _____ the deadline. | meet | join | attend | arrive | meet a deadline (tenir un délai)
          - You can _____ an order by phone. | place | pass | command | lay | place an order (passer commande)
          - The board will _____ a meeting on Friday. | hold | make | carry | place | hold a meeting (tenir une réunion)
          - Please _____ attention to the safety signs. | pay | make | do | spend | pay attention (faire attention)
          - I would like to _____ an appointment with Dr. Rao. | make | do | pose | put | make an appointment (prendre rendez-vous)
          - It is a pleasure to _____ business with you. | do | make | play | put | do business (faire affaire)
          - The firm will _____ a survey of its clients. | conduct | drive | behave | commit | conduct a survey (mener une enquête)
          - You should _____ advantage of this offer. | take | pull | make | give | take advantage of (profiter de)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'On dit **{{item.note}}**. « {{item.distractor1}} » ne s’associe pas à ce nom : apprends le verbe et son complément ensemble.'
        difficulty: 2
  - id: p5-false-friend-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Over 200 people will _____ the conference as delegates. | attend | assist | participate | go | assister à
          - We may have to _____ the order if the price rises. | cancel | resign | expire | deceive | annuler
          - Please _____ the report in one paragraph. | summarize | resume | retire | rehearse | résumer
          - Ms. Blum plans to _____ at sixty-five and live on her pension. | retire | retreat | retrieve | retain | prendre sa retraite
          - Ms. Lopez will _____ for the position of editor. | apply | postulate | candidate | demand | postuler
          - All trainees _____ the exam, but only half passed. | took | presented | made | assisted | a passé (un examen)
          - Let me _____ you to my colleague, Mr. Fox. | introduce | represent | meet | know | présenter quelqu’un
          - Buying in bulk will help us _____ money. | save | economy | rescue | guard | économiser
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » peut tenter un francophone, mais n’a pas ce sens ici.'
        difficulty: 2
  - id: p5-false-friend-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - New cashiers receive two days of _____. | training | formation | format | apprentice | formation
          - The first item on the meeting _____ is the budget. | agenda | order | journey | planning | ordre du jour
          - The student did a six-month _____ at a bank. | internship | stage | intern | trainee | stage
          - The cashier gave me two dollars in _____. | change | piece | rest | devise | monnaie
          - Car _____ costs forty dollars a day. | rental | location | tenant | lodging | location
          - The bakery made a net _____ of $9,000. | profit | benefice | interest | advantage | bénéfice
          - The shirts are sewn in a _____ employing 300 people. | factory | fabric | fabrication | manufacture | usine
          - Keep your _____ as proof of purchase. | receipt | recipe | reception | recipient | ticket de caisse
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » peut tenter un francophone, mais n’a pas ce sens ici.'
        difficulty: 2
  - id: p5-verb-prepositions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The price depends _____ the size of the order. | on | of | from | to | depend on (dépendre de)
          - Forty people participated _____ the workshop. | in | to | at | for | participate in (participer à)
          - All products must comply _____ safety rules. | with | at | on | for | comply with (respecter)
          - The kit consists _____ six parts. | of | on | from | at | consist of (se composer de)
          - We apologize _____ the delay. | for | of | from | at | apologize for (s’excuser de)
          - Please respond _____ this message by noon. | to | at | on | for | respond to (répondre à)
          - Small firms will benefit _____ the tax cut. | from | of | to | on | benefit from (bénéficier de)
          - The train arrives _____ platform six. | at | to | of | for | arrive at (arriver à)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Retiens le verbe avec sa préposition : **{{item.note}}**. « {{item.distractor1}} » ne se construit pas ainsi.'
        difficulty: 2
  - id: p5-adjective-prepositions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Ms. Nair is responsible _____ payroll. | for | of | on | at | responsible for (responsable de)
          - Are you familiar _____ this software? | with | of | at | on | familiar with (qui connaît)
          - Prices are subject _____ change. | to | of | at | for | subject to (susceptible de)
          - The machine is capable _____ printing on glass. | of | to | for | in | capable of (capable de)
          - Several investors are interested _____ the site. | in | to | for | at | interested in (intéressé par)
          - Charities are exempt _____ this tax. | from | to | at | with | exempt from (exonéré de)
          - The island is dependent _____ tourism. | on | of | from | to | dependent on (dépendant de)
          - Mr. Silva is very good _____ solving problems. | at | to | on | of | good at (doué pour)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Cet adjectif a sa préposition : **{{item.note}}**. « {{item.distractor1}} » est une erreur fréquente.'
        difficulty: 2
  - id: p5-phrasal-verb-particles
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please fill _____ this form in ink. | out | off | over | down | fill out (remplir)
          - The match was called _____ because of snow. | off | out | up | in | call off (annuler)
          - Ms. Berg turned _____ the offer because the pay was low. | down | off | up | on | turn down (refuser)
          - We will look _____ your complaint and find the cause. | into | after | like | out | look into (examiner)
          - Mr. Ali will take _____ as director when Ms. Cole retires. | over | after | down | out | take over (prendre la relève)
          - It takes an hour to set _____ the booth. | up | on | in | at | set up (installer)
          - Supplies are running low, so cut _____ on printing. | back | off | up | over | cut back on (réduire)
          - We are counting _____ you to finish today. | on | in | to | up | count on (compter sur)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'La particule fait le sens : **{{item.note}}**. Avec « {{item.distractor1}} », la phrase ne tient plus.'
        difficulty: 2
  - id: p5-phrasal-verb-stems
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We have _____ out of printer paper. | run | walked | fallen | put | Run out of (être à court de)
          - The team _____ up with a clever slogan. | came | went | found | got | Come up with (trouver une idée)
          - Engineers _____ out several safety tests. | carried | brought | held | wore | Carry out (effectuer)
          - The van _____ down on the highway and had to be towed. | broke | fell | cut | let | Break down (tomber en panne)
          - The vote was _____ off until next month. | put | made | taken | got | Put off (reporter)
          - The plant cannot _____ up with demand. | keep | hold | stand | take | Keep up with (suivre le rythme)
          - Please _____ in your badge on your last day. | hand | arm | finger | shoulder | Hand in (remettre)
          - Our agents _____ with dozens of complaints a day. | deal | treat | handle | solve | Deal with (traiter)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.note}}** est le verbe à particule attendu. « {{item.distractor1}} » ne donne pas ce sens avec la même particule.'
        difficulty: 3
  - id: p5-fixed-prepositional-phrases
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - On _____ of the board, I thank you all. | behalf | name | part | favor | on behalf of (au nom de)
          - Tickets must be paid for in _____. | advance | ahead | early | forward | in advance (à l’avance)
          - Ms. Dale is in _____ of the night shift. | charge | responsibility | duty | head | in charge of (responsable de)
          - The elevator is out of _____ until Monday. | order | function | march | run | out of order (en panne)
          - The parcel was sent to the wrong address by _____. | mistake | fault | wrong | false | by mistake (par erreur)
          - The shop is closed until further _____. | notice | news | advice | signal | until further notice (jusqu’à nouvel ordre)
          - The tower was finished ahead of _____. | schedule | agenda | calendar | delay | ahead of schedule (en avance)
          - Samples are available on _____. | request | question | asking | claim | on request (sur demande)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: L’expression figée est **{{item.note}}**. « {{item.distractor1}} » ne peut pas y remplacer **{{item.correct}}**.
        difficulty: 2
  - id: p5-confusable-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The bank will _____ its fees in April. | raise | rise | arise | arouse | Raise prend un complément, rise jamais
          - Could you _____ me your charger? | lend | borrow | ask | spend | Lend veut dire « prêter », borrow « emprunter »
          - Please _____ Mr. Gray to bring the keys. | remind | remember | memorize | recall | Remind veut dire « rappeler à quelqu’un », remember « se souvenir »
          - Did she _____ you when she would arrive? | tell | say | speak | talk | Tell est suivi directement de la personne, contrairement à say
          - The strike may adversely _____ our deliveries. | affect | effect | infect | reflect | Affect est le verbe « toucher », effect le nom « effet »
          - Drivers _____ about twenty dollars an hour. | earn | win | profit | benefit | On gagne un salaire avec earn, un prix avec win
          - We _____ sales to grow next year. | expect | wait | hope | attend | Seul expect se construit avec complément + to pour une prévision
          - I _____ two hours answering e-mails. | spent | made | lasted | paid | Passer du temps à faire se dit spend time + -ing
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '{{item.note}}. Il faut donc **{{item.correct}}**, et non « {{item.distractor1}} ».'
        difficulty: 2
