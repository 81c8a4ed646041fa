exam: TOEIC
part: '5'
collection: toeic-6
questions:
  - id: toeic-6-p5-01
    stem: 'Mr. Petrov asked that the samples be sent directly to _____.'
    correct: 'him'
    distractors:
      - 'he'
      - 'his'
      - 'they'
    explanation: >-
      Après une préposition, on emploie **him**. « He » est un pronom sujet.
    difficulty: 1
  - id: toeic-6-p5-02
    stem: 'The agricultural fair takes place _____ the first weekend of September.'
    correct: 'on'
    distractors:
      - 'among'
      - 'of'
      - 'into'
    explanation: >-
      On dit **on the first weekend**. « Of » ne situe pas un événement dans le temps.
    difficulty: 1
  - id: toeic-6-p5-03
    stem: 'The hospital''s _____ will add eighty beds.'
    correct: 'expansion'
    distractors:
      - 'expand'
      - 'expanded'
      - 'expansive'
    explanation: >-
      Le possessif appelle un nom sujet. « Expansive » est un adjectif.
    difficulty: 1
  - id: toeic-6-p5-04
    stem: 'Please _____ your badge at all times while on the premises.'
    correct: 'wear'
    distractors:
      - 'dress'
      - 'put'
      - 'look'
    explanation: >-
      **Wear** signifie porter sur soi. « Dress » a pour objet une personne.
    difficulty: 1
  - id: toeic-6-p5-05
    stem: 'The robot can sort parcels both quickly and _____.'
    correct: 'accurately'
    distractors:
      - 'accurate'
      - 'accuracy'
      - 'accuracies'
    explanation: >-
      **Both… and** relie deux adverbes. « Accurate » est un adjectif.
    difficulty: 1
  - id: toeic-6-p5-06
    stem: 'The crew _____ the foundation when the storm began.'
    correct: 'was pouring'
    distractors:
      - 'pours'
      - 'has poured'
      - 'will be pouring'
    explanation: >-
      L’action en cours dans le passé prend le prétérit continu. « Has poured » est incompatible avec « began ».
    difficulty: 2
  - id: toeic-6-p5-07
    stem: 'Solar panels have become more _____ as production costs have fallen.'
    correct: 'affordable'
    distractors:
      - 'wealthy'
      - 'approximate'
      - 'thrifty'
    explanation: >-
      **Affordable** signifie abordable. « Thrifty » décrit une personne économe.
    difficulty: 1
  - id: toeic-6-p5-08
    stem: 'No photography is permitted _____ the performance.'
    correct: 'during'
    distractors:
      - 'while'
      - 'when'
      - 'meanwhile'
    explanation: >-
      **During** précède un nom. « While » introduit une proposition.
    difficulty: 1
  - id: toeic-6-p5-09
    stem: 'Drivers must not leave the depot without _____ their tires.'
    correct: 'checking'
    distractors:
      - 'check'
      - 'to check'
      - 'checked'
    explanation: >-
      Après la préposition **without**, le verbe prend -ing. L’infinitif est un calque de « sans vérifier ».
    difficulty: 2
  - id: toeic-6-p5-10
    stem: 'The replacement part has not arrived _____.'
    correct: 'yet'
    distractors:
      - 'already'
      - 'still'
      - 'soon'
    explanation: >-
      **Not… yet** signifie pas encore. « Still » se placerait avant « has not ».
    difficulty: 1
  - id: toeic-6-p5-11
    stem: '_____ who wish to join the evening course should register by Friday.'
    correct: 'Those'
    distractors:
      - 'Each'
      - 'Whoever'
      - 'Anyone'
    explanation: >-
      **Those who** signifie ceux qui. « Anyone » demanderait « wishes ».
    difficulty: 2
  - id: toeic-6-p5-12
    stem: 'The museum relies _____ on private donations.'
    correct: 'heavily'
    distractors:
      - 'heavy'
      - 'heavier'
      - 'heaviness'
    explanation: >-
      **Rely heavily on** signifie dépendre fortement de. « Heavy » ne modifie pas un verbe.
    difficulty: 1
  - id: toeic-6-p5-13
    stem: 'The supplier could not _____ the deadline because of a steel shortage.'
    correct: 'meet'
    distractors:
      - 'arrive'
      - 'succeed'
      - 'comply'
    explanation: >-
      **Meet a deadline** signifie tenir un délai. « Comply » exige with.
    difficulty: 2
  - id: toeic-6-p5-14
    stem: 'Label each cable _____ it can be identified later.'
    correct: 'so that'
    distractors:
      - 'in order to'
      - 'because of'
      - 'as though'
    explanation: >-
      **So that** introduit un but avec sujet et verbe. « In order to » précède une base verbale.
    difficulty: 2
  - id: toeic-6-p5-15
    stem: 'The number of patients using online booking _____ since January.'
    correct: 'has doubled'
    distractors:
      - 'have doubled'
      - 'doubling'
      - 'are doubled'
    explanation: >-
      **The number of** est singulier. « Have » s’accorde à tort avec « patients ».
    difficulty: 2
  - id: toeic-6-p5-16
    stem: 'Drivers must take a break at regular _____.'
    correct: 'intervals'
    distractors:
      - 'lengths'
      - 'occasions'
      - 'durations'
    explanation: >-
      **At regular intervals** est l’expression consacrée. « Occasions » se construit avec on.
    difficulty: 2
  - id: toeic-6-p5-17
    stem: 'The new alloy is as _____ as steel but half the weight.'
    correct: 'strong'
    distractors:
      - 'stronger'
      - 'strongly'
      - 'strength'
    explanation: >-
      **As… as** encadre ici un adjectif simple. « Stronger » irait avec than.
    difficulty: 1
  - id: toeic-6-p5-18
    stem: 'We had the generator _____ before the winter.'
    correct: 'serviced'
    distractors:
      - 'service'
      - 'servicing'
      - 'to service'
    explanation: >-
      **Have something done** signifie faire faire. La base verbale supposerait que le générateur agit.
    difficulty: 2
  - id: toeic-6-p5-19
    stem: 'All new nurses should be _____ with the evacuation procedure.'
    correct: 'familiar'
    distractors:
      - 'aware'
      - 'capable'
      - 'informative'
    explanation: >-
      **Be familiar with** signifie bien connaître. « Aware » se construit avec of.
    difficulty: 2
  - id: toeic-6-p5-20
    stem: 'The northern plant makes engines, _____ the southern one makes gearboxes.'
    correct: 'whereas'
    distractors:
      - 'despite'
      - 'unlike'
      - 'otherwise'
    explanation: >-
      **Whereas** oppose deux propositions. « Unlike » est suivi d’un nom seul.
    difficulty: 2
  - id: toeic-6-p5-21
    stem: 'Organizers were _____ surprised by the size of the audience.'
    correct: 'pleasantly'
    distractors:
      - 'pleasant'
      - 'pleased'
      - 'pleasing'
    explanation: >-
      L’adverbe modifie « surprised ». « Pleased » exigerait un **and**.
    difficulty: 2
  - id: toeic-6-p5-22
    stem: 'The farm grows twelve kinds of apples, three of _____ are sold abroad.'
    correct: 'which'
    distractors:
      - 'them'
      - 'whom'
      - 'what'
    explanation: >-
      **Of which** relie les deux propositions. « Them » demanderait une conjonction.
    difficulty: 3
  - id: toeic-6-p5-23
    stem: 'All bids must be submitted no _____ than March 15.'
    correct: 'later'
    distractors:
      - 'longer'
      - 'latest'
      - 'lately'
    explanation: >-
      **No later than** signifie au plus tard. « No longer than » porte sur une durée.
    difficulty: 2
  - id: toeic-6-p5-24
    stem: 'The company _____ its success to a highly skilled workforce.'
    correct: 'attributes'
    distractors:
      - 'contributes'
      - 'distributes'
      - 'substitutes'
    explanation: >-
      **Attribute… to** signifie attribuer à. « Contribute » veut dire apporter.
    difficulty: 3
  - id: toeic-6-p5-25
    stem: '_____ in 1962, the dam still supplies a third of the region''s power.'
    correct: 'Built'
    distractors:
      - 'Building'
      - 'Having built'
      - 'To build'
    explanation: >-
      Le barrage a été construit : il faut le participe passé. « Having built » est actif.
    difficulty: 2
  - id: toeic-6-p5-26
    stem: 'The manufacturer is not _____ for damage caused by improper use.'
    correct: 'liable'
    distractors:
      - 'likely'
      - 'subject'
      - 'prone'
    explanation: >-
      **Liable for** signifie juridiquement responsable de. « Subject » se construit avec to.
    difficulty: 3
  - id: toeic-6-p5-27
    stem: 'The lighter the vehicle is, _____ energy it consumes.'
    correct: 'the less'
    distractors:
      - 'the least'
      - 'lesser'
      - 'the fewer'
    explanation: >-
      La structure est **the** + comparatif, deux fois. « Fewer » exige un pluriel dénombrable.
    difficulty: 2
  - id: toeic-6-p5-28
    stem: 'The audit revealed a _____ between the records and the actual stock.'
    correct: 'discrepancy'
    distractors:
      - 'disruption'
      - 'disposal'
      - 'discretion'
    explanation: >-
      **Discrepancy between** désigne un écart. « Disruption » est une perturbation.
    difficulty: 3
  - id: toeic-6-p5-29
    stem: '_____ any further delays, the tunnel will open in June.'
    correct: 'Barring'
    distractors:
      - 'Unless'
      - 'Except'
      - 'Provided'
    explanation: >-
      **Barring** + nom signifie sauf en cas de. « Unless » demande une proposition.
    difficulty: 3
  - id: toeic-6-p5-30
    stem: 'Had the shipment been insured, the loss _____ covered.'
    correct: 'would have been'
    distractors:
      - 'will have been'
      - 'had been'
      - 'is being'
    explanation: >-
      **Had** inversé exprime l’irréel du passé et appelle le conditionnel passé. « Will have been » est un futur.
    difficulty: 3
