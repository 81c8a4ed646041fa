exam: TOEIC
part: '5'
collection: toeic-4
questions:
  - id: toeic-4-p5-01
    stem: 'The mechanics may use our tools or bring _____ own.'
    correct: 'their'
    distractors:
      - 'they'
      - 'them'
      - 'theirs'
    explanation: >-
      **Own** suit un déterminant possessif : **their own**. « Theirs » s’emploie seul.
    difficulty: 1
  - id: toeic-4-p5-02
    stem: 'All visitors must wear eye _____ inside the welding area.'
    correct: 'protection'
    distractors:
      - 'protect'
      - 'protective'
      - 'protectively'
    explanation: >-
      **Eye protection** est un nom composé. L’adjectif « protective » exigerait un nom après lui.
    difficulty: 1
  - id: toeic-4-p5-03
    stem: 'The clinic will remain open _____ 9 P.M. during flu season.'
    correct: 'until'
    distractors:
      - 'by'
      - 'within'
      - 'among'
    explanation: >-
      **Until** marque la continuité jusqu’à une heure. « By » fixe une échéance.
    difficulty: 1
  - id: toeic-4-p5-04
    stem: 'The new crane can lift heavy beams _____ even in strong winds.'
    correct: 'safely'
    distractors:
      - 'safe'
      - 'safety'
      - 'safest'
    explanation: >-
      L’adverbe **safely** modifie « lift ». « Safe » est un adjectif.
    difficulty: 1
  - id: toeic-4-p5-05
    stem: 'Orders placed before noon are _____ shipped the same day.'
    correct: 'usually'
    distractors:
      - 'lately'
      - 'highly'
      - 'formerly'
    explanation: >-
      **Usually** exprime l’habitude. « Lately » signifie récemment et ne convient pas ici.
    difficulty: 1
  - id: toeic-4-p5-06
    stem: 'Corven Motors _____ its second battery plant last October.'
    correct: 'opened'
    distractors:
      - 'has opened'
      - 'opens'
      - 'will open'
    explanation: >-
      **Last October** impose le prétérit. Le present perfect exclut une date passée précise.
    difficulty: 1
  - id: toeic-4-p5-07
    stem: '_____ the harvest was smaller than expected, the farm''s profits rose.'
    correct: 'Although'
    distractors:
      - 'Despite'
      - 'However'
      - 'Regardless'
    explanation: >-
      **Although** introduit une proposition. « Despite » demande un nom.
    difficulty: 2
  - id: toeic-4-p5-08
    stem: 'Please _____ any damaged pallets to the shift supervisor.'
    correct: 'report'
    distractors:
      - 'inform'
      - 'notify'
      - 'advise'
    explanation: >-
      On dit **report something to someone**. « Inform » et « notify » prennent la personne pour objet.
    difficulty: 2
  - id: toeic-4-p5-09
    stem: 'Of the five pumps that we tested, the Norvale model was by far the _____.'
    correct: 'quietest'
    distractors:
      - 'quietly'
      - 'quieter'
      - 'quietness'
    explanation: >-
      Pour distinguer un élément parmi cinq, il faut le superlatif **the quietest**. « The quieter » ne compare que deux éléments.
    difficulty: 1
  - id: toeic-4-p5-10
    stem: 'Technicians _____ certificates have expired must retake the course.'
    correct: 'whose'
    distractors:
      - 'who'
      - 'which'
      - 'whom'
    explanation: >-
      **Whose** relie les certificats à leurs titulaires. « Who » serait suivi d’un verbe.
    difficulty: 2
  - id: toeic-4-p5-11
    stem: 'The museum''s east wing is closed _____ for renovations.'
    correct: 'temporarily'
    distractors:
      - 'temporary'
      - 'temporariness'
      - 'temporize'
    explanation: >-
      Il faut un adverbe pour modifier « closed ». « Temporary » est un adjectif.
    difficulty: 1
  - id: toeic-4-p5-12
    stem: 'All contractors are required to _____ with local noise regulations.'
    correct: 'comply'
    distractors:
      - 'obey'
      - 'follow'
      - 'adhere'
    explanation: >-
      On dit **comply with**. « Adhere » se construit avec to.
    difficulty: 2
  - id: toeic-4-p5-13
    stem: 'The turbine blades _____ for cracks every six months.'
    correct: 'are examined'
    distractors:
      - 'examine'
      - 'are examining'
      - 'have examined'
    explanation: >-
      Les pales subissent l’examen, d’où le passif. « Are examining » en ferait l’agent.
    difficulty: 2
  - id: toeic-4-p5-14
    stem: 'Neither the driver _____ the dispatcher was aware of the road closure.'
    correct: 'nor'
    distractors:
      - 'or'
      - 'and'
      - 'but'
    explanation: >-
      **Neither** va avec **nor**. « Or » accompagne either.
    difficulty: 1
  - id: toeic-4-p5-15
    stem: 'Demand for home charging stations has grown _____ over the past decade.'
    correct: 'steadily'
    distractors:
      - 'tightly'
      - 'closely'
      - 'promptly'
    explanation: >-
      **Grow steadily** signifie croître régulièrement. « Promptly » veut dire sans délai.
    difficulty: 2
  - id: toeic-4-p5-16
    stem: 'Mr. Adeyemi recommends _____ the filters before the summer begins.'
    correct: 'replacing'
    distractors:
      - 'to replace'
      - 'replace'
      - 'replacement'
    explanation: >-
      **Recommend** est suivi du gérondif. L’infinitif avec to ne peut pas le suivre directement.
    difficulty: 2
  - id: toeic-4-p5-17
    stem: 'The conference hall has a seating _____ of 1,200.'
    correct: 'capacity'
    distractors:
      - 'ability'
      - 'quantity'
      - 'measurement'
    explanation: >-
      **Seating capacity** désigne le nombre de places. « Ability » est une aptitude.
    difficulty: 2
  - id: toeic-4-p5-18
    stem: '_____ of the two proposed routes would shorten delivery times.'
    correct: 'Either'
    distractors:
      - 'Every'
      - 'Much'
      - 'Other'
    explanation: >-
      **Either of the two** signifie l’un ou l’autre. « Every » ne précède jamais of.
    difficulty: 2
  - id: toeic-4-p5-19
    stem: 'The laboratory''s results have been remarkably _____ from one trial to the next.'
    correct: 'consistent'
    distractors:
      - 'consistently'
      - 'consistency'
      - 'consisting'
    explanation: >-
      Après « been remarkably », il faut un adjectif attribut. « Consistently » est un adverbe.
    difficulty: 2
  - id: toeic-4-p5-20
    stem: 'Work on the bridge was suspended _____ unusually high water levels.'
    correct: 'owing to'
    distractors:
      - 'because'
      - 'as long as'
      - 'in order that'
    explanation: >-
      **Owing to** introduit une cause nominale. « Because » aurait besoin de of.
    difficulty: 2
  - id: toeic-4-p5-21
    stem: 'Next June, Ms. Brandt _____ at the shipyard for exactly twenty years.'
    correct: 'will have worked'
    distractors:
      - 'has worked'
      - 'had been working'
      - 'was working'
    explanation: >-
      Le bilan d’une durée à une date future appelle le futur antérieur **will have worked**. « Has worked » fait ce bilan au présent.
    difficulty: 3
  - id: toeic-4-p5-22
    stem: 'Employees are _____ for tuition assistance after one year of service.'
    correct: 'eligible'
    distractors:
      - 'capable'
      - 'accessible'
      - 'permissible'
    explanation: >-
      **Eligible for** signifie avoir droit à. « Capable » se construit avec of.
    difficulty: 2
  - id: toeic-4-p5-23
    stem: 'Any equipment _____ from the workshop must be returned by Friday.'
    correct: 'borrowed'
    distractors:
      - 'borrowing'
      - 'is borrowed'
      - 'borrows'
    explanation: >-
      Le participe passé abrège « that is borrowed ». « Is borrowed » ajouterait un second verbe conjugué.
    difficulty: 2
  - id: toeic-4-p5-24
    stem: 'The warranty is valid _____ the pump is installed by a licensed plumber.'
    correct: 'provided that'
    distractors:
      - 'in case of'
      - 'as well as'
      - 'rather than'
    explanation: >-
      **Provided that** pose une condition. « In case of » est suivi d’un nom.
    difficulty: 2
  - id: toeic-4-p5-25
    stem: 'The hospital has made a _____ investment in imaging technology.'
    correct: 'substantial'
    distractors:
      - 'spacious'
      - 'numerous'
      - 'knowledgeable'
    explanation: >-
      **Substantial** signifie important. « Numerous » exige un pluriel.
    difficulty: 2
  - id: toeic-4-p5-26
    stem: '_____ it not for the backup generator, the clinic would have to close during storms.'
    correct: 'Were'
    distractors:
      - 'Unless'
      - 'Had'
      - 'Should'
    explanation: >-
      **Were it not for** signifie « sans ». « Had » exigerait been : « had it not been for ».
    difficulty: 3
  - id: toeic-4-p5-27
    stem: 'The two firms will work in _____ to develop a lighter engine.'
    correct: 'partnership'
    distractors:
      - 'partner'
      - 'partnered'
      - 'partners'
    explanation: >-
      **In partnership** signifie en collaboration. « Partner » désigne la personne.
    difficulty: 2
  - id: toeic-4-p5-28
    stem: 'Extra drainage was added to _____ the risk of flooding.'
    correct: 'mitigate'
    distractors:
      - 'deteriorate'
      - 'withhold'
      - 'refrain'
    explanation: >-
      **Mitigate a risk** veut dire l’atténuer. « Refrain » se construit avec from et signifie s’abstenir.
    difficulty: 3
  - id: toeic-4-p5-29
    stem: 'The safety board insists that every incident _____ in writing.'
    correct: 'be documented'
    distractors:
      - 'documenting'
      - 'to be documented'
      - 'has documented'
    explanation: >-
      **Insist that** appelle ici le subjonctif passif. « Has documented » serait actif.
    difficulty: 3
  - id: toeic-4-p5-30
    stem: 'A quiet, well-lit workshop is _____ to careful work.'
    correct: 'conducive'
    distractors:
      - 'subsequent'
      - 'reluctant'
      - 'contingent'
    explanation: >-
      **Conducive to** signifie propice à. « Contingent » se construit avec on et veut dire subordonné à.
    difficulty: 3
