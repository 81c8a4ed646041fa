exam: TOEIC
part: '6'
collection: toeic-6
groups:
  - id: toeic-6-p6-01
    passage: |
      **To:** Museum volunteers
      **Subject:** Summer schedule

      Thank you all for your help this spring. Visitor numbers were the (1) _____ we have ever recorded, and we could not have managed without you.

      We expect the summer to be just as busy. (2) _____, we are adding a third daily tour, at 4 P.M. If you are (3) _____ to lead it once a week, please let me know by Friday. You do not need to have given tours before. (4) _____.

      Marta Iglesias, Volunteer Coordinator
    questions:
      - stem: 'Blank (1)'
        correct: 'highest'
        distractors:
          - 'higher'
          - 'highly'
          - 'height'
        explanation: >-
          **The… we have ever** appelle un superlatif. « Higher » comparerait deux éléments.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'Accordingly'
        distractors:
          - 'Even so'
          - 'Otherwise'
          - 'In contrast'
        explanation: >-
          La visite ajoutée découle de l’affluence. « Even so » marquerait une concession.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'willing'
        distractors:
          - 'possible'
          - 'enjoyable'
          - 'convenient'
        explanation: >-
          **Be willing to** signifie accepter de. « Possible » ne se dit pas ici d’une personne.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'An experienced guide will train you.'
        distractors:
          - 'Only former guides will be considered.'
          - 'The museum will be closed all summer.'
          - 'Your tour last Friday was excellent.'
        explanation: >-
          La formation rassure les débutants. Réserver le rôle aux anciens guides contredit la phrase précédente.
        difficulty: 2
  - id: toeic-6-p6-02
    passage: |
      **Heat Safety on Site**

      When the temperature rises above 30°C, special rules apply to all outdoor work. Crews must rest in the shade for ten minutes every hour and drink water regularly, even if they do not feel (1) _____. Supervisors should schedule the most demanding tasks for early morning, (2) _____ the air is coolest.

      Learn to recognize the signs of heat illness. (3) _____. If a coworker shows any of them, call the site medic (4) _____. Do not wait to see whether the person improves.
    questions:
      - stem: 'Blank (1)'
        correct: 'thirsty'
        distractors:
          - 'thirstiness'
          - 'thirstily'
          - 'thirsts'
        explanation: >-
          **Feel** est suivi d’un adjectif. « Thirstily » est un adverbe.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'when'
        distractors:
          - 'which'
          - 'what'
          - 'whose'
        explanation: >-
          **When** reprend un moment. « Which » devrait être sujet ou objet du verbe.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'These include headache, dizziness, and confusion.'
        distractors:
          - 'They are posted at each entrance to direct trucks.'
          - 'Last summer was unusually cool.'
          - 'The medic joined us in April.'
        explanation: >-
          **These** reprend les symptômes, puis **any of them** aussi. « Signs » ne désigne pas ici des panneaux.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'immediately'
        distractors:
          - 'eventually'
          - 'recently'
          - 'gradually'
        explanation: >-
          Il ne faut pas attendre, d’où **immediately**. « Eventually » signifie finalement.
        difficulty: 1
  - id: toeic-6-p6-03
    passage: |
      Dear Customer,

      On November 1, Cobalt Cloud (1) _____ two-step verification for all accounts. After entering your password, you will be asked for a six-digit code sent to your phone. This extra step helps prevent (2) _____ access to your files, even if someone learns your password.

      To avoid being locked out, please add a mobile number to your profile before that date. (3) _____. Customers (4) _____ a mobile phone may request a small code generator, which we will mail free of charge.

      The Cobalt Cloud Security Team
    questions:
      - stem: 'Blank (1)'
        correct: 'will introduce'
        distractors:
          - 'introducing'
          - 'was introduced'
          - 'to introduce'
        explanation: >-
          Le changement est à venir, comme le montre « will be asked ». « Was introduced » est passé et passif.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'unauthorized'
        distractors:
          - 'unfinished'
          - 'undecided'
          - 'unaffordable'
        explanation: >-
          **Unauthorized access** désigne un accès non autorisé. « Unfinished » signifie inachevé.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'Doing so takes less than a minute.'
        distractors:
          - 'We regret that your account has been closed.'
          - 'Your new password is shown below.'
          - 'These files were deleted in error.'
        explanation: >-
          **Doing so** reprend l’ajout du numéro. Le compte n’a pas été fermé.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'without'
        distractors:
          - 'besides'
          - 'unless'
          - 'against'
        explanation: >-
          Le boîtier s’adresse à ceux qui n’ont pas de portable. « Besides » signifie en plus de.
        difficulty: 1
  - id: toeic-6-p6-04
    passage: |
      LORNE VALLEY (April 4) — Thirty local olive growers have formed a cooperative to build a shared mill. Until now, they (1) _____ to truck their fruit to a plant three hours away. Because olives begin to spoil as soon as they are picked, the long journey lowered the (2) _____ of their oil.

      None of the growers could have paid for the $2 million facility alone. (3) _____. The mill is due to open in October, just in time for the harvest. Nonmembers will also be able to use it, (4) _____ at a higher fee.
    questions:
      - stem: 'Blank (1)'
        correct: 'have had'
        distractors:
          - 'will have'
          - 'are having'
          - 'having'
        explanation: >-
          **Until now** appelle le present perfect. « Will have » placerait la contrainte dans l’avenir.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'quality'
        distractors:
          - 'qualify'
          - 'qualified'
          - 'qualitative'
        explanation: >-
          Entre « the » et « of », il faut un nom. « Qualitative » est un adjectif.
        difficulty: 1
      - stem: 'Blank (3)'
        correct: 'Together, however, they were able to secure a loan.'
        distractors:
          - 'As a result, the plan has been abandoned.'
          - 'He bought it with his own savings.'
          - 'Olive oil is also used in soap.'
        explanation: >-
          **Together** s’oppose à « alone ». Le projet n’est pas abandonné, puisque le moulin ouvre en octobre.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'albeit'
        distractors:
          - 'whether'
          - 'despite'
          - 'in case'
        explanation: >-
          **Albeit** signifie quoique et peut précéder un groupe prépositionnel. « Despite » exige un nom.
        difficulty: 3
