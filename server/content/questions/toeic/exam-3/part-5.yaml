exam: TOEIC
part: '5'
collection: toeic-3
questions:
  - id: toeic-3-p5-01
    stem: Mr. Becker asked us to send _____ the revised floor plan.
    correct: him
    distractors:
      - he
      - his
      - himself
    explanation: >-
      Le destinataire est complément de **send** : **him**. **Himself** devrait renvoyer au sujet de **send**, c’est-à-dire « nous ».
    difficulty: 1
  - id: toeic-3-p5-02
    stem: The gift shop is located _____ to the main entrance.
    correct: next
    distractors:
      - beside
      - between
      - along
    explanation: >-
      **Next to** signifie « à côté de ». **Beside** s’emploie sans **to**.
    difficulty: 1
  - id: toeic-3-p5-03
    stem: The travel agency received many _____ reviews last year.
    correct: positive
    distractors:
      - positively
      - positivity
      - positiveness
    explanation: >-
      Un adjectif qualifie **reviews**. **Positively** est un adverbe.
    difficulty: 1
  - id: toeic-3-p5-04
    stem: Diners may choose _____ soup or salad with their main course.
    correct: either
    distractors:
      - neither
      - both
      - whether
    explanation: >-
      **Either… or** présente un choix. **Neither** se construit avec **nor**.
    difficulty: 1
  - id: toeic-3-p5-05
    stem: The bank plans to _____ three new branches next year.
    correct: open
    distractors:
      - opens
      - opened
      - opening
    explanation: >-
      **Plan to** est suivi de la base verbale. La forme en **-ing** s’emploierait après **plan on**.
    difficulty: 1
  - id: toeic-3-p5-06
    stem: Please speak _____ so that everyone in the room can hear you.
    correct: loudly
    distractors:
      - hardly
      - lately
      - shortly
    explanation: >-
      Pour être entendu, on parle fort : **loudly**. **Hardly** signifie « à peine ».
    difficulty: 1
  - id: toeic-3-p5-07
    stem: The _____ for submitting articles is the fifth of each month.
    correct: deadline
    distractors:
      - headline
      - outline
      - guideline
    explanation: >-
      Une date limite est une **deadline**. **Headline** désigne un gros titre.
    difficulty: 1
  - id: toeic-3-p5-08
    stem: Ms. Quiroga has extensive _____ in commercial real estate.
    correct: experience
    distractors:
      - experienced
      - experiencing
      - experiential
    explanation: >-
      L’adjectif **extensive** appelle un nom. **Experienced** signifie « expérimenté ».
    difficulty: 1
  - id: toeic-3-p5-09
    stem: The flight was diverted _____ dense fog at the airport.
    correct: because of
    distractors:
      - as though
      - so that
      - even if
    explanation: >-
      **Because of** introduit une cause sous forme de nom. Les autres liens demandent une proposition.
    difficulty: 1
  - id: toeic-3-p5-10
    stem: The store's return policy is _____ displayed at every register.
    correct: prominently
    distractors:
      - prominent
      - prominence
      - more prominent
    explanation: >-
      Un adverbe modifie le participe **displayed**. L’adjectif **prominent** ne le peut pas.
    difficulty: 2
  - id: toeic-3-p5-11
    stem: We look forward to _____ you at our annual shareholders' meeting.
    correct: welcoming
    distractors:
      - welcome
      - welcomed
      - be welcomed
    explanation: >-
      Dans **look forward to**, **to** est une préposition suivie de **-ing**. La base verbale est l’erreur classique.
    difficulty: 2
  - id: toeic-3-p5-12
    stem: There is very _____ space left in the warehouse.
    correct: little
    distractors:
      - few
      - many
      - several
    explanation: >-
      **Space** est ici indénombrable : **little**. **Few** accompagne un pluriel.
    difficulty: 2
  - id: toeic-3-p5-13
    stem: All expense reports must be submitted _____ Friday at the latest.
    correct: by
    distractors:
      - until
      - within
      - since
    explanation: >-
      **By** fixe une échéance. **Until** décrit une action qui se poursuit jusqu’à cette date.
    difficulty: 2
  - id: toeic-3-p5-14
    stem: The hotel _____ its guests with free transportation to the beach.
    correct: provides
    distractors:
      - offers
      - gives
      - contributes
    explanation: >-
      On dit **provide someone with something**. **Offer** se construit sans **with**.
    difficulty: 2
  - id: toeic-3-p5-15
    stem: Sales were higher than _____ during the holiday season.
    correct: expected
    distractors:
      - expecting
      - expectation
      - expect
    explanation: >-
      **Than expected** signifie « que prévu ». **Expecting**, actif, ferait des ventes celles qui prévoient.
    difficulty: 2
  - id: toeic-3-p5-16
    stem: The receptionist _____ a call when the courier arrived.
    correct: was taking
    distractors:
      - has taken
      - is taking
      - will take
    explanation: >-
      L’action était en cours dans le passé : prétérit en **-ing**. Le present perfect est incompatible avec **when the courier arrived**.
    difficulty: 2
  - id: toeic-3-p5-17
    stem: To remain competitive, retailers must _____ to changing shopping habits.
    correct: adapt
    distractors:
      - adopt
      - admit
      - appoint
    explanation: >-
      **Adapt to** signifie « s’adapter à ». **Adopt** prend un complément direct.
    difficulty: 2
  - id: toeic-3-p5-18
    stem: The committee has not yet decided _____ to renew the lease.
    correct: whether
    distractors:
      - if
      - that
      - unless
    explanation: >-
      Seul **whether** peut précéder un infinitif. **If** exige une proposition complète.
    difficulty: 2
  - id: toeic-3-p5-19
    stem: The second edition includes a _____ revised chapter on tax law.
    correct: substantially
    distractors:
      - substance
      - substantiate
      - substances
    explanation: >-
      Un adverbe modifie le participe **revised** : « largement révisé ». Le nom **substance** ne peut pas tenir ce rôle.
    difficulty: 2
  - id: toeic-3-p5-20
    stem: Customers _____ in opening an account should bring two forms of identification.
    correct: interested
    distractors:
      - interesting
      - are interested
      - interest
    explanation: >-
      **Interested in** abrège **who are interested in**. **Are interested** ajouterait un second verbe conjugué.
    difficulty: 2
  - id: toeic-3-p5-21
    stem: The kitchen will be closed for cleaning; _____, the bar will remain open.
    correct: however
    distractors:
      - therefore
      - whereas
      - moreover
    explanation: >-
      **However** oppose deux phrases après un point-virgule. **Whereas** n’est pas suivi d’une virgule.
    difficulty: 2
  - id: toeic-3-p5-22
    stem: Our prices are lower than _____ of our main competitor.
    correct: those
    distractors:
      - that
      - them
      - these
    explanation: >-
      **Those** remplace le pluriel **prices**. **That** reprendrait un singulier.
    difficulty: 3
  - id: toeic-3-p5-23
    stem: The landlord agreed to _____ the cost of the new carpet.
    correct: cover
    distractors:
      - spend
      - lend
      - owe
    explanation: >-
      **Cover the cost** signifie « prendre en charge le coût ». **Spend** s’emploie avec une somme, pas avec **the cost**.
    difficulty: 2
  - id: toeic-3-p5-24
    stem: Seats on the tour are limited, so early booking is strongly _____.
    correct: advised
    distractors:
      - advising
      - advice
      - advisor
    explanation: >-
      Le passif demande le participe **advised**. **Advice** est le nom « conseil ».
    difficulty: 1
  - id: toeic-3-p5-25
    stem: The restaurant was _____ popular that it had to stop accepting walk-in customers.
    correct: so
    distractors:
      - such
      - too
      - very
    explanation: >-
      **So** + adjectif + **that** exprime la conséquence. **Such** précède un groupe nominal.
    difficulty: 2
  - id: toeic-3-p5-26
    stem: All branches must operate in _____ with national banking regulations.
    correct: compliance
    distractors:
      - observation
      - fulfillment
      - obligation
    explanation: >-
      **In compliance with** signifie « conformément à ». **Fulfillment** se construit avec **of**.
    difficulty: 3
  - id: toeic-3-p5-27
    stem: '_____ reviewed the figures twice, Ms. Adler was confident that they were correct.'
    correct: Having
    distractors:
      - Being
      - To have
      - Had
    explanation: >-
      **Having** + participe marque une action antérieure. **Being reviewed**, passif, ne prendrait pas de complément.
    difficulty: 3
  - id: toeic-3-p5-28
    stem: The publisher _____ omitted the translator's name and has since apologized for the oversight.
    correct: inadvertently
    distractors:
      - deliberately
      - respectively
      - prospectively
    explanation: >-
      **Oversight** désigne un oubli involontaire, d’où **inadvertently**. **Deliberately** signifie « exprès ».
    difficulty: 3
  - id: toeic-3-p5-29
    stem: The prize will go to _____ sells the most subscriptions this quarter.
    correct: whoever
    distractors:
      - anyone
      - whomever
      - those
    explanation: >-
      **Whoever** est sujet de **sells**. **Anyone** devrait être suivi de **who**.
    difficulty: 3
  - id: toeic-3-p5-30
    stem: Rising rents have _____ many small shops to leave the city center.
    correct: prompted
    distractors:
      - resulted
      - made
      - prevented
    explanation: >-
      **Prompt someone to do** signifie « pousser à ». **Make** se construit sans **to**.
    difficulty: 3
