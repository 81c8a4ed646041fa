exam: TOEIC
part: '5'
collection: toeic-2
questions:
  - id: toeic-2-p5-01
    stem: Passengers should keep _____ boarding passes until the end of the flight.
    correct: their
    distractors:
      - them
      - they
      - themselves
    explanation: >-
      Le déterminant **their** précède le nom. **Them** est un pronom complément.
    difficulty: 1
  - id: toeic-2-p5-02
    stem: The bookstore will close early _____ December 24.
    correct: 'on'
    distractors:
      - in
      - at
      - to
    explanation: >-
      Une date précise se construit avec **on**. **In** s’emploie devant un mois seul.
    difficulty: 1
  - id: toeic-2-p5-03
    stem: Our chef uses only the _____ ingredients available.
    correct: freshest
    distractors:
      - freshly
      - freshen
      - freshness
    explanation: >-
      Après **the** et devant le nom, il faut l’adjectif au superlatif. **Freshly** est un adverbe.
    difficulty: 1
  - id: toeic-2-p5-04
    stem: Please _____ your password every three months.
    correct: change
    distractors:
      - happen
      - remain
      - arrive
    explanation: >-
      Seul **change** accepte ce complément direct. **Remain** (rester) est intransitif.
    difficulty: 1
  - id: toeic-2-p5-05
    stem: The accounting team worked _____ to meet the year-end deadline.
    correct: efficiently
    distractors:
      - efficient
      - efficiency
      - efficiencies
    explanation: >-
      Un adverbe décrit la façon de travailler. **Efficient** qualifierait un nom.
    difficulty: 1
  - id: toeic-2-p5-06
    stem: The apartment is small, _____ it has plenty of storage space.
    correct: but
    distractors:
      - or
      - because
      - nor
    explanation: >-
      **But** oppose un défaut et une qualité. **Because** ferait des rangements la cause de la petite taille.
    difficulty: 1
  - id: toeic-2-p5-07
    stem: Mr. Petrov has managed the Lakeside branch _____ 2019.
    correct: since
    distractors:
      - for
      - during
      - ago
    explanation: >-
      **Since** introduit le point de départ avec le present perfect. **For** introduirait une durée.
    difficulty: 1
  - id: toeic-2-p5-08
    stem: A _____ of the building's electrical system is scheduled for Monday.
    correct: test
    distractors:
      - tested
      - testable
      - tests
    explanation: >-
      Après **a**, il faut un nom singulier. **Tests** est un pluriel.
    difficulty: 1
  - id: toeic-2-p5-09
    stem: Hotel guests can make dinner _____ at the front desk.
    correct: reservations
    distractors:
      - destinations
      - residences
      - occupations
    explanation: >-
      On dit **make a reservation** pour réserver une table. **Occupation** désigne surtout un métier.
    difficulty: 1
  - id: toeic-2-p5-10
    stem: The marketing director is considering _____ the campaign until spring.
    correct: postponing
    distractors:
      - to postpone
      - postpone
      - postponed
    explanation: >-
      **Consider** est suivi de la forme en **-ing**. L’infinitif avec **to** est ici incorrect.
    difficulty: 2
  - id: toeic-2-p5-11
    stem: '_____ the store was crowded, the lines at the registers moved quickly.'
    correct: Although
    distractors:
      - In spite of
      - Nevertheless
      - Because of
    explanation: >-
      **Although** introduit une proposition concessive. **In spite of** serait suivi d’un nom.
    difficulty: 2
  - id: toeic-2-p5-12
    stem: The new booking software is _____ with most mobile devices.
    correct: compatible
    distractors:
      - capable
      - accessible
      - responsible
    explanation: >-
      **Compatible** se construit avec **with**. **Accessible** demanderait **from** ou **on**.
    difficulty: 2
  - id: toeic-2-p5-13
    stem: Employees who wish to work remotely must obtain written _____.
    correct: authorization
    distractors:
      - authorize
      - authorized
      - authoritative
    explanation: >-
      L’adjectif **written** appelle un nom. **Authorized** est un participe.
    difficulty: 1
  - id: toeic-2-p5-14
    stem: The number of visitors to the resort _____ steadily over the past five years.
    correct: has risen
    distractors:
      - have risen
      - is raised
      - rising
    explanation: >-
      Le sujet **the number** est singulier. **Have risen** s’accorderait à tort avec **visitors**.
    difficulty: 3
  - id: toeic-2-p5-15
    stem: Sale items cannot be returned _____ they are defective.
    correct: unless
    distractors:
      - without
      - except
      - otherwise
    explanation: >-
      **Unless** signifie « sauf si » et introduit une proposition. **Except** aurait besoin de **if** ou **when**.
    difficulty: 2
  - id: toeic-2-p5-16
    stem: The editor found the first chapter rather _____ and asked for a clearer version.
    correct: confusing
    distractors:
      - confusingly
      - confusion
      - confuses
    explanation: >-
      Le chapitre provoque la confusion : adjectif en **-ing**. Le nom **confusion** ne peut pas suivre **rather** ici.
    difficulty: 2
  - id: toeic-2-p5-17
    stem: The property is within walking _____ of several schools.
    correct: distance
    distractors:
      - length
      - measurement
      - direction
    explanation: >-
      **Within walking distance** signifie « accessible à pied ». **Length** désigne la longueur d’un objet.
    difficulty: 2
  - id: toeic-2-p5-18
    stem: '_____ who has not received a parking permit should contact Ms. Dubois.'
    correct: Anyone
    distractors:
      - Those
      - Whoever
      - Other
    explanation: >-
      **Anyone who** s’accorde avec le singulier **has**. **Those who** exigerait **have**.
    difficulty: 2
  - id: toeic-2-p5-19
    stem: Tickets for the harbor cruise sold out _____ immediately.
    correct: almost
    distractors:
      - most
      - near
      - mostly
    explanation: >-
      **Almost immediately** signifie « presque aussitôt ». **Mostly** veut dire « pour la plupart ».
    difficulty: 2
  - id: toeic-2-p5-20
    stem: The bank has taken additional _____ to protect customers' personal data.
    correct: precautions
    distractors:
      - predictions
      - permissions
      - proportions
    explanation: >-
      On dit **take precautions** pour « prendre des précautions ». **Permission** s’obtient ou se donne.
    difficulty: 2
  - id: toeic-2-p5-21
    stem: Ms. Iwata will sign the agreement as soon as she _____ from Osaka.
    correct: returns
    distractors:
      - will return
      - returned
      - returning
    explanation: >-
      Après **as soon as**, le futur s’exprime au présent. **Will return** est un calque du français.
    difficulty: 2
  - id: toeic-2-p5-22
    stem: Revenue was divided equally _____ the four partners.
    correct: among
    distractors:
      - along
      - throughout
      - onto
    explanation: >-
      **Among** exprime le partage entre plusieurs personnes. **Throughout** signifie « partout dans ».
    difficulty: 2
  - id: toeic-2-p5-23
    stem: The restaurant's patio, _____ overlooks the river, seats forty people.
    correct: which
    distractors:
      - where
      - that
      - what
    explanation: >-
      Après une virgule, le relatif sujet est **which**. **That** ne s’emploie pas dans une relative entre virgules.
    difficulty: 2
  - id: toeic-2-p5-24
    stem: Demand for the guidebook has _____ the publisher's expectations.
    correct: exceeded
    distractors:
      - excelled
      - proceeded
      - overcharged
    explanation: >-
      **Exceed expectations** signifie « dépasser les attentes ». **Excel** veut dire « exceller ».
    difficulty: 2
  - id: toeic-2-p5-25
    stem: Please have the signed documents _____ to our legal department.
    correct: forwarded
    distractors:
      - forward
      - forwarding
      - to forward
    explanation: >-
      **Have something done** demande le participe passé. La base verbale s’emploierait après une personne : **have him forward**.
    difficulty: 3
  - id: toeic-2-p5-26
    stem: The sale of the house is _____ on a satisfactory inspection.
    correct: contingent
    distractors:
      - eligible
      - subsequent
      - liable
    explanation: >-
      **Contingent on** signifie « subordonné à ». **Subsequent** se construit avec **to**.
    difficulty: 3
  - id: toeic-2-p5-27
    stem: Had we known about the rail strike, we _____ the meeting.
    correct: would have rescheduled
    distractors:
      - will reschedule
      - had rescheduled
      - are rescheduling
    explanation: >-
      **Had we known** équivaut à **if we had known** et appelle le conditionnel passé. Le plus-que-parfait ne se répète pas dans la principale.
    difficulty: 3
  - id: toeic-2-p5-28
    stem: Room rates vary _____ depending on the season.
    correct: considerably
    distractors:
      - considerately
      - considerable
      - considering
    explanation: >-
      **Considerably** signifie « nettement ». **Considerately** veut dire « avec égards ».
    difficulty: 3
  - id: toeic-2-p5-29
    stem: Mr. Lowe accepted the award on _____ of the entire design team.
    correct: behalf
    distractors:
      - account
      - purpose
      - regard
    explanation: >-
      **On behalf of** signifie « au nom de ». **On account of** exprime la cause.
    difficulty: 2
  - id: toeic-2-p5-30
    stem: Not until the audit was complete _____ the size of the error.
    correct: did we realize
    distractors:
      - we realized
      - we had realized
      - have we realized
    explanation: >-
      **Not until** en tête impose l’inversion, ici au prétérit. **We realized** garde à tort l’ordre normal.
    difficulty: 3
