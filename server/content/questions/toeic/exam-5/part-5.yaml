exam: TOEIC
part: '5'
collection: toeic-5
questions:
  - id: toeic-5-p5-01
    stem: 'The engineers designed the testing device _____.'
    correct: 'themselves'
    distractors:
      - 'their'
      - 'theirs'
      - 'they'
    explanation: >-
      **Themselves** insiste : eux-mêmes. « Theirs » signifie le leur.
    difficulty: 1
  - id: toeic-5-p5-02
    stem: 'The dental clinic is located _____ the post office and the library.'
    correct: 'between'
    distractors:
      - 'among'
      - 'through'
      - 'along'
    explanation: >-
      **Between… and** encadre deux repères. « Among » s’emploie pour un groupe.
    difficulty: 1
  - id: toeic-5-p5-03
    stem: 'Please read the _____ carefully before operating the drill.'
    correct: 'instructions'
    distractors:
      - 'instructs'
      - 'instructed'
      - 'instructional'
    explanation: >-
      Après « the », il faut ici un nom. « Instructional » est un adjectif.
    difficulty: 1
  - id: toeic-5-p5-04
    stem: 'Tickets for the exhibition can be _____ online or at the door.'
    correct: 'purchased'
    distractors:
      - 'attended'
      - 'spent'
      - 'visited'
    explanation: >-
      On achète des billets : **purchased**. « Attended » s’appliquerait à l’exposition.
    difficulty: 1
  - id: toeic-5-p5-05
    stem: 'The new sorting system has proved highly _____.'
    correct: 'reliable'
    distractors:
      - 'rely'
      - 'reliably'
      - 'reliance'
    explanation: >-
      **Prove** est ici suivi d’un adjectif attribut. « Reliably » est un adverbe.
    difficulty: 2
  - id: toeic-5-p5-06
    stem: 'The vineyard has belonged to the Haddad family _____ more than sixty years.'
    correct: 'for'
    distractors:
      - 'since'
      - 'while'
      - 'ago'
    explanation: >-
      **For** introduit une durée. « Since », qui se traduit aussi par depuis, introduit un point de départ.
    difficulty: 1
  - id: toeic-5-p5-07
    stem: 'The shipment was delayed _____ the driver had the wrong address.'
    correct: 'because'
    distractors:
      - 'due to'
      - 'so that'
      - 'in spite of'
    explanation: >-
      **Because** introduit une proposition de cause. « Due to » demande un nom.
    difficulty: 1
  - id: toeic-5-p5-08
    stem: 'Each of the operating rooms _____ its own backup power supply.'
    correct: 'has'
    distractors:
      - 'have'
      - 'having'
      - 'to have'
    explanation: >-
      Le sujet **each** est singulier. « Have » s’accorde à tort avec « rooms ».
    difficulty: 2
  - id: toeic-5-p5-09
    stem: 'Apprentices work _____ with experienced carpenters for two years.'
    correct: 'closely'
    distractors:
      - 'close'
      - 'closeness'
      - 'closest'
    explanation: >-
      **Work closely with** exprime une collaboration étroite. « Close » demanderait to et indiquerait la distance.
    difficulty: 1
  - id: toeic-5-p5-10
    stem: 'Varga Chemicals plans to _____ its workforce by 10 percent.'
    correct: 'expand'
    distractors:
      - 'prolong'
      - 'arise'
      - 'compete'
    explanation: >-
      **Expand** signifie agrandir. « Prolong » s’applique à une durée.
    difficulty: 2
  - id: toeic-5-p5-11
    stem: 'This is the most _____ tractor that Belmont has ever built.'
    correct: 'powerful'
    distractors:
      - 'power'
      - 'powerfully'
      - 'powers'
    explanation: >-
      Le superlatif **the most** porte sur un adjectif. « Powerfully » ne qualifie pas un nom.
    difficulty: 1
  - id: toeic-5-p5-12
    stem: 'Visitors may not enter the laboratory _____ accompanied by a staff member.'
    correct: 'unless'
    distractors:
      - 'without'
      - 'except'
      - 'despite'
    explanation: >-
      **Unless** peut précéder un participe passé. « Without » exigerait « being accompanied ».
    difficulty: 2
  - id: toeic-5-p5-13
    stem: 'The factory''s output is _____ twice what it was five years ago.'
    correct: 'nearly'
    distractors:
      - 'nearby'
      - 'near to'
      - 'nearest'
    explanation: >-
      **Nearly** signifie presque. « Nearby » veut dire à proximité.
    difficulty: 2
  - id: toeic-5-p5-14
    stem: 'Kestrel Energy is committed to _____ its emissions by half.'
    correct: 'reducing'
    distractors:
      - 'reduction'
      - 'reduced'
      - 'reduces'
    explanation: >-
      Dans **be committed to**, to est une préposition suivie de -ing. Le nom « reduction » ne peut pas prendre de complément direct.
    difficulty: 2
  - id: toeic-5-p5-15
    stem: 'All volunteers will be _____ for their travel expenses.'
    correct: 'reimbursed'
    distractors:
      - 'deducted'
      - 'deposited'
      - 'afforded'
    explanation: >-
      **Reimburse someone for** signifie rembourser. « Deducted » s’applique à une somme.
    difficulty: 2
  - id: toeic-5-p5-16
    stem: 'The laboratory ordered too _____ equipment last year.'
    correct: 'much'
    distractors:
      - 'many'
      - 'few'
      - 'several'
    explanation: >-
      **Equipment** est indénombrable, d’où **too much**. « Many » et « few » précèdent un pluriel.
    difficulty: 2
  - id: toeic-5-p5-17
    stem: 'The architect _____ designed the stadium will speak at the opening.'
    correct: 'who'
    distractors:
      - 'whose'
      - 'which'
      - 'what'
    explanation: >-
      **Who** reprend une personne sujet. « Which » reprend une chose.
    difficulty: 1
  - id: toeic-5-p5-18
    stem: 'Routine maintenance can greatly _____ the life of a machine.'
    correct: 'extend'
    distractors:
      - 'extent'
      - 'extensive'
      - 'extension'
    explanation: >-
      Après « can », il faut une base verbale. « Extent » est un nom.
    difficulty: 1
  - id: toeic-5-p5-19
    stem: 'The pipeline project was completed well _____ schedule.'
    correct: 'ahead of'
    distractors:
      - 'in front of'
      - 'prior'
      - 'earlier'
    explanation: >-
      **Ahead of schedule** signifie en avance. « In front of » est spatial.
    difficulty: 2
  - id: toeic-5-p5-20
    stem: 'If the sensors _____ sooner, the leak would have been detected.'
    correct: 'had been installed'
    distractors:
      - 'were installing'
      - 'have installed'
      - 'would be installed'
    explanation: >-
      L’irréel du passé exige **if** + past perfect. « Would » ne s’emploie pas dans cette condition.
    difficulty: 3
  - id: toeic-5-p5-21
    stem: 'Farmers are under increasing _____ to reduce water use.'
    correct: 'pressure'
    distractors:
      - 'weight'
      - 'effort'
      - 'strength'
    explanation: >-
      **Under pressure to** est l’expression consacrée. « Effort » ne suit pas **under**.
    difficulty: 2
  - id: toeic-5-p5-22
    stem: 'The manual explains _____ to restart the boiler after a power cut.'
    correct: 'how'
    distractors:
      - 'what'
      - 'which'
      - 'that'
    explanation: >-
      **How to** + verbe indique la manière de faire. « What » serait le complément de restart, qui en a déjà un : the boiler.
    difficulty: 2
  - id: toeic-5-p5-23
    stem: 'Many participants found the assembly diagrams _____.'
    correct: 'confusing'
    distractors:
      - 'confused'
      - 'confuse'
      - 'confusingly'
    explanation: >-
      Les schémas provoquent la confusion, d’où -ing. « Confused » décrirait ce que ressentent les participants.
    difficulty: 2
  - id: toeic-5-p5-24
    stem: 'Patient records are kept strictly _____.'
    correct: 'confidential'
    distractors:
      - 'confident'
      - 'cautious'
      - 'reluctant'
    explanation: >-
      **Confidential** signifie confidentiel. « Confident » veut dire sûr de soi.
    difficulty: 1
  - id: toeic-5-p5-25
    stem: '_____ completing the course, trainees receive a certificate.'
    correct: 'Upon'
    distractors:
      - 'Toward'
      - 'As soon as'
      - 'Afterward'
    explanation: >-
      **Upon** + -ing signifie dès que. « As soon as » demande une proposition.
    difficulty: 3
  - id: toeic-5-p5-26
    stem: 'Orlin Labs will _____ out its older scanners over the next two years.'
    correct: 'phase'
    distractors:
      - 'cease'
      - 'remove'
      - 'discard'
    explanation: >-
      **Phase out** signifie retirer progressivement. « Remove » ne se combine pas avec out.
    difficulty: 3
  - id: toeic-5-p5-27
    stem: 'The _____ of the two shipping companies was approved by regulators.'
    correct: 'merger'
    distractors:
      - 'merges'
      - 'merged'
      - 'mergeable'
    explanation: >-
      Entre « the » et « of », il faut le nom **merger**. « Merged » est un participe.
    difficulty: 2
  - id: toeic-5-p5-28
    stem: '_____ carefully the glass is packed, some breakage is unavoidable.'
    correct: 'However'
    distractors:
      - 'Whatever'
      - 'Although'
      - 'Even so'
    explanation: >-
      **However** + adverbe signifie « aussi… que ». « Although » ne permet pas cet ordre des mots.
    difficulty: 3
  - id: toeic-5-p5-29
    stem: 'The foundation must meet _____ standards for earthquake resistance.'
    correct: 'stringent'
    distractors:
      - 'fluent'
      - 'abrupt'
      - 'attentive'
    explanation: >-
      **Stringent standards** désigne des normes strictes. « Attentive » qualifie une personne.
    difficulty: 3
  - id: toeic-5-p5-30
    stem: 'No sooner had the turbine been repaired _____ a second one broke down.'
    correct: 'than'
    distractors:
      - 'that'
      - 'then'
      - 'as'
    explanation: >-
      **No sooner… than** signifie à peine… que. « That » est un calque du « que » français.
    difficulty: 3
