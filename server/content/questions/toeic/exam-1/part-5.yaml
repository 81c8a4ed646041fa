exam: TOEIC
part: '5'
collection: toeic-1
questions:
  - id: toeic-1-p5-01
    stem: Ms. Halvorsen will present _____ findings to the board on Tuesday.
    correct: her
    distractors:
      - she
      - hers
      - herself
    explanation: >-
      Devant le nom **findings**, il faut le déterminant **her**. **Hers** remplace un nom et ne le précède jamais.
    difficulty: 1
  - id: toeic-1-p5-02
    stem: The hotel's fitness center is open _____ 6 A.M. to 10 P.M.
    correct: from
    distractors:
      - between
      - since
      - at
    explanation: >-
      Une plage horaire se dit **from… to**. **Between** exigerait **and**.
    difficulty: 1
  - id: toeic-1-p5-03
    stem: Please read the rental agreement _____ before signing it.
    correct: carefully
    distractors:
      - careful
      - care
      - carefulness
    explanation: >-
      L’adverbe **carefully** modifie le verbe **read**. L’adjectif **careful** qualifierait un nom.
    difficulty: 1
  - id: toeic-1-p5-04
    stem: Customers must show a _____ to obtain a refund.
    correct: receipt
    distractors:
      - recipe
      - reception
      - recipient
    explanation: >-
      **Receipt** est le ticket de caisse. **Recipe** désigne une recette de cuisine.
    difficulty: 1
  - id: toeic-1-p5-05
    stem: Brightwell Press _____ its first cookbook ten years ago.
    correct: published
    distractors:
      - has published
      - publishes
      - will publish
    explanation: >-
      **Ago** impose le prétérit. Le present perfect ne s’emploie pas avec un moment passé révolu.
    difficulty: 1
  - id: toeic-1-p5-06
    stem: The bistro is popular with both tourists _____ local residents.
    correct: and
    distractors:
      - or
      - nor
      - but also
    explanation: >-
      **Both** se construit avec **and**. **But also** répond à **not only**.
    difficulty: 1
  - id: toeic-1-p5-07
    stem: The _____ of the new branch manager will be announced on Friday.
    correct: appointment
    distractors:
      - appoint
      - appointed
      - appoints
    explanation: >-
      Entre **the** et **of**, il faut un nom : **appointment** (nomination). **Appointed** est un participe.
    difficulty: 1
  - id: toeic-1-p5-08
    stem: '_____ the heavy rain, the outdoor market attracted a large crowd.'
    correct: Despite
    distractors:
      - Although
      - However
      - Even
    explanation: >-
      **Despite** introduit un groupe nominal. **Although** demanderait un sujet et un verbe.
    difficulty: 2
  - id: toeic-1-p5-09
    stem: All visitors are required to _____ a badge while in the building.
    correct: wear
    distractors:
      - dress
      - attend
      - appear
    explanation: >-
      On porte un badge : **wear**. **Dress** signifie « habiller » ou « s’habiller ».
    difficulty: 1
  - id: toeic-1-p5-10
    stem: The express train is considerably _____ than the airport bus.
    correct: faster
    distractors:
      - fast
      - fastest
      - as fast
    explanation: >-
      **Than** appelle le comparatif **faster**. Le superlatif **fastest** ne se construit pas avec **than**.
    difficulty: 1
  - id: toeic-1-p5-11
    stem: Applicants _____ references are incomplete will not be interviewed.
    correct: whose
    distractors:
      - who
      - which
      - whoever
    explanation: >-
      **Whose** relie les candidats à leurs références. **Who** ne peut pas précéder un nom de cette façon.
    difficulty: 2
  - id: toeic-1-p5-12
    stem: Loan applications are usually processed _____ five business days.
    correct: within
    distractors:
      - among
      - toward
      - throughout
    explanation: >-
      **Within** fixe un délai maximal. **Throughout** signifie « tout au long de » et n’exprime pas un délai.
    difficulty: 2
  - id: toeic-1-p5-13
    stem: The dining room _____ next month, so meals will be served on the terrace.
    correct: will be renovated
    distractors:
      - will have renovated
      - is renovating
      - renovated
    explanation: >-
      La salle subit les travaux à venir : il faut un futur passif. **Is renovating**, actif, ferait d’elle l’auteur des travaux.
    difficulty: 2
  - id: toeic-1-p5-14
    stem: Mr. Tan is responsible for _____ the monthly sales reports.
    correct: preparing
    distractors:
      - prepare
      - preparation
      - prepared
    explanation: >-
      Après **for** et devant un complément direct, on emploie la forme en **-ing**. **Preparation** exigerait **of**.
    difficulty: 2
  - id: toeic-1-p5-15
    stem: Office space in the city center has become _____ expensive.
    correct: increasingly
    distractors:
      - increasing
      - increased
      - increase
    explanation: >-
      Seul un adverbe modifie l’adjectif **expensive** : **increasingly** (de plus en plus). **Increasing** accompagnerait un nom.
    difficulty: 2
  - id: toeic-1-p5-16
    stem: The airline apologized for any _____ caused by the schedule change.
    correct: inconvenience
    distractors:
      - misrepresentation
      - reluctance
      - indifference
    explanation: >-
      **Apologize for any inconvenience** est la formule pour s’excuser d’un désagrément. **Reluctance** signifie « réticence ».
    difficulty: 1
  - id: toeic-1-p5-17
    stem: Orders will not be shipped _____ payment has been received in full.
    correct: until
    distractors:
      - during
      - by
      - whereas
    explanation: >-
      **Not… until** signifie « pas avant que ». **By** est une préposition et n’introduit pas de proposition.
    difficulty: 2
  - id: toeic-1-p5-18
    stem: "_____ of the two proposals meets the client's requirements."
    correct: Neither
    distractors:
      - Every
      - Both
      - Few
    explanation: >-
      **Neither of** s’accorde avec le singulier **meets**. **Both** demanderait **meet**.
    difficulty: 2
  - id: toeic-1-p5-19
    stem: The bank offers _____ interest rates to first-time home buyers.
    correct: competitive
    distractors:
      - competitively
      - competition
      - compete
    explanation: >-
      L’adjectif **competitive** qualifie **interest rates**. L’adverbe ne peut pas qualifier ce groupe nominal.
    difficulty: 1
  - id: toeic-1-p5-20
    stem: Tenants must _____ the landlord of any repairs that are needed.
    correct: notify
    distractors:
      - announce
      - report
      - mention
    explanation: >-
      On dit **notify someone of something**. **Report** prendrait le problème pour complément : **report something to someone**.
    difficulty: 3
  - id: toeic-1-p5-21
    stem: The manuscript, _____ by two editors, is now ready for printing.
    correct: reviewed
    distractors:
      - reviewing
      - was reviewed
      - reviews
    explanation: >-
      Le participe passé forme une relative réduite de sens passif. **Was reviewed** ajouterait un second verbe conjugué.
    difficulty: 2
  - id: toeic-1-p5-22
    stem: The conference room can _____ up to eighty people.
    correct: accommodate
    distractors:
      - accomplish
      - accumulate
      - acknowledge
    explanation: >-
      **Accommodate** signifie « accueillir, contenir ». **Accumulate** veut dire « amasser » et ne décrit pas une capacité.
    difficulty: 2
  - id: toeic-1-p5-23
    stem: Guests may use the pool _____ they are accompanied by a club member.
    correct: provided that
    distractors:
      - in case of
      - regardless of
      - as well as
    explanation: >-
      **Provided that** pose une condition et introduit une proposition. **In case of** est suivi d’un nom.
    difficulty: 2
  - id: toeic-1-p5-24
    stem: Ms. Okafor designed the window display _____, without help from her team.
    correct: herself
    distractors:
      - her
      - hers
      - her own
    explanation: >-
      **Herself** souligne qu’elle l’a fait elle-même. **Her own** devrait être précédé de **on**.
    difficulty: 2
  - id: toeic-1-p5-25
    stem: Ticket prices are _____ to change without notice.
    correct: subject
    distractors:
      - dependent
      - capable
      - possible
    explanation: >-
      **Subject to change** signifie « susceptible d’être modifié ». **Dependent** se construit avec **on**.
    difficulty: 3
  - id: toeic-1-p5-26
    stem: By the time the auditors arrive, we _____ all the records.
    correct: will have gathered
    distractors:
      - had been gathering
      - gathered
      - were gathering
    explanation: >-
      **By the time** suivi du présent annonce une action achevée dans le futur : **will have gathered**. Les temps du passé contredisent **arrive**.
    difficulty: 3
  - id: toeic-1-p5-27
    stem: The merger date is only _____ set and may still be moved.
    correct: tentatively
    distractors:
      - permanently
      - fluently
      - abundantly
    explanation: >-
      **Tentatively** signifie « provisoirement », ce que confirme **may still be moved**. **Permanently** dirait le contraire.
    difficulty: 3
  - id: toeic-1-p5-28
    stem: The director has requested that every invoice _____ before Friday.
    correct: be approved
    distractors:
      - approves
      - to be approved
      - approving
    explanation: >-
      Après **request that**, on emploie le subjonctif, ici au passif : **be approved**. **To be approved** ne peut pas suivre **that** et un sujet.
    difficulty: 3
  - id: toeic-1-p5-29
    stem: Corvin Bank will _____ the transfer fee for customers who open an account in May.
    correct: waive
    distractors:
      - refrain
      - comply
      - dispose
    explanation: >-
      **Waive a fee**, c’est renoncer à percevoir des frais. **Refrain** exige **from** et un verbe en **-ing**.
    difficulty: 3
  - id: toeic-1-p5-30
    stem: '_____ you need further assistance, please contact the concierge.'
    correct: Should
    distractors:
      - Would
      - Unless
      - Whether
    explanation: >-
      **Should you need** équivaut à **if you need** dans un registre soutenu. **Unless** inverserait la condition.
    difficulty: 3
