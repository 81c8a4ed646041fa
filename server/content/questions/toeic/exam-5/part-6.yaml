exam: TOEIC
part: '6'
collection: toeic-5
groups:
  - id: toeic-5-p6-01
    passage: |
      Dear Ms. Lindqvist,

      Our records show that it has been almost two years since your last eye examination. Even if your vision seems (1) _____, regular checkups are important. Many conditions develop slowly and are easiest to treat when they (2) _____ early.

      We have recently made it simpler to see us. (3) _____. You can also now book through our Web site at any hour. If you schedule a visit before May 31, you will receive 15 percent off (4) _____ pair of glasses in our shop.

      Clearview Eye Care
    questions:
      - stem: 'Blank (1)'
        correct: 'normal'
        distractors:
          - 'normally'
          - 'normality'
          - 'normalize'
        explanation: >-
          **Seem** est suivi d’un adjectif. « Normally » est un adverbe.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'are detected'
        distractors:
          - 'detect'
          - 'detected'
          - 'are detecting'
        explanation: >-
          Les maladies sont détectées, d’où le passif. « Detect » en ferait l’agent.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'Our office is now open on Saturdays as well.'
        distractors:
          - 'Your new glasses are ready to be picked up.'
          - 'We are sorry that you missed yesterday''s appointment.'
          - 'This condition is rare in adults.'
        explanation: >-
          L’ouverture du samedi est une première facilité, avant **also**. Rien n’indique une commande de lunettes.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'any'
        distractors:
          - 'all'
          - 'several'
          - 'both'
        explanation: >-
          **Any** + singulier signifie n’importe quelle. « All » exigerait le pluriel.
        difficulty: 2
  - id: toeic-5-p6-02
    passage: |
      **Notice to Residents of Carver Street**

      Beginning July 10, Holt Construction will replace the water main beneath your street. The existing pipe, (1) _____ was laid in 1952, has burst three times this year. Work is expected to (2) _____ about four weeks.

      Your water will need to be shut off on two occasions. (3) _____. Street parking will not be possible while the trench is open. (4) _____, residents may leave their cars in the library lot at no charge. We appreciate your patience.
    questions:
      - stem: 'Blank (1)'
        correct: 'which'
        distractors:
          - 'that'
          - 'what'
          - 'who'
        explanation: >-
          Après une virgule, la relative commence par **which**. « That » y est exclu.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'last'
        distractors:
          - 'spend'
          - 'pass'
          - 'remain'
        explanation: >-
          **Last** signifie durer. « Spend » a pour sujet une personne.
        difficulty: 1
      - stem: 'Blank (3)'
        correct: 'You will be told a day before each interruption.'
        distractors:
          - 'The library has a large collection of maps.'
          - 'The first one took place in 1952.'
          - 'We are glad that the work is now finished.'
        explanation: >-
          **Each interruption** reprend les deux coupures. Les travaux n’ont pas encore commencé.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'Instead'
        distractors:
          - 'Likewise'
          - 'In other words'
          - 'Previously'
        explanation: >-
          **Instead** introduit la solution de remplacement. « Likewise » ajouterait un fait similaire.
        difficulty: 2
  - id: toeic-5-p6-03
    passage: |
      **To:** All staff
      **Subject:** Welcome, Dr. Osei

      I am delighted to announce the (1) _____ of Dr. Abena Osei as our director of research. Dr. Osei comes to us from Terrafirm Seeds, where she (2) _____ a team of forty scientists until last month. She is best known for developing a variety of wheat that tolerates drought.

      Her first day will be Monday, October 2. (3) _____. Please stop by between nine and ten to introduce (4) _____. She is eager to hear about everyone's current projects.

      Henrik Dahl, President
    questions:
      - stem: 'Blank (1)'
        correct: 'appointment'
        distractors:
          - 'resignation'
          - 'absence'
          - 'departure'
        explanation: >-
          **Appointment** signifie ici nomination. « Resignation » veut dire démission.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'led'
        distractors:
          - 'leads'
          - 'has led'
          - 'will lead'
        explanation: >-
          **Until last month** situe l’action dans un passé révolu. « Has led » la relierait au présent.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'A breakfast will be held in the lobby that morning.'
        distractors:
          - 'She will be greatly missed by all of us.'
          - 'Applications for the position are due by that date.'
          - 'Wheat prices have risen again.'
        explanation: >-
          Le petit déjeuner explique **stop by**. Le poste est déjà pourvu.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'yourself'
        distractors:
          - 'herself'
          - 'itself'
          - 'ourselves'
        explanation: >-
          L’impératif a pour sujet you. « Herself » renverrait à Dr. Osei.
        difficulty: 1
  - id: toeic-5-p6-04
    passage: |
      **Preparing Your Freight for Pickup**

      Most damage in transit can be prevented by (1) _____ packing. Place the heaviest boxes at the bottom of the pallet, and make sure that nothing hangs over the edges. Then wrap the entire load in plastic film at least three times. (2) _____.

      Next, attach a label to each side so that it can be scanned (3) _____ of how the pallet is positioned. Our drivers have the right to (4) _____ any load that appears unstable. In that case, a second pickup fee will apply.
    questions:
      - stem: 'Blank (1)'
        correct: 'proper'
        distractors:
          - 'properly'
          - 'propriety'
          - 'properness'
        explanation: >-
          L’adjectif **proper** qualifie le nom « packing ». « Properly » demanderait un complément après le verbe.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'This keeps the boxes from shifting.'
        distractors:
          - 'The film lasts about ninety minutes.'
          - 'Your claim has therefore been approved.'
          - 'Lighter ones should go underneath them.'
        explanation: >-
          **This** reprend le filmage et en donne le but. Mettre les cartons légers dessous contredit la consigne.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'regardless'
        distractors:
          - 'instead'
          - 'ahead'
          - 'on behalf'
        explanation: >-
          **Regardless of** signifie quel que soit. « Instead of » veut dire au lieu de.
        difficulty: 3
      - stem: 'Blank (4)'
        correct: 'refuse'
        distractors:
          - 'disagree'
          - 'object'
          - 'refrain'
        explanation: >-
          On refuse un chargement avec **refuse**. « Object » exige to.
        difficulty: 2
