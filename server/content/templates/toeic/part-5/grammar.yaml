exam: TOEIC
part: '5'
templates:
  - id: p5-pronoun-case
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Ms. Adler left _____ laptop on the train. | her | hers | she | herself | un déterminant possessif devant le nom
          - If clients call, tell _____ that we open at nine. | them | they | their | theirs | un pronom complément
          - Mr. Okoro said that _____ would be late. | he | him | his | himself | un pronom sujet
          - My pen is broken, so may I borrow _____? | yours | your | you | yourself | un pronom possessif, sans nom derrière
          - The company has changed _____ logo. | its | it's | it | itself | un déterminant possessif devant le nom
          - Please contact _____ with any questions. | us | we | our | ourselves | un pronom complément
          - Ms. Faure is a former colleague of _____. | mine | my | I | myself | un pronom possessif, sans nom derrière
          - Workers must clean _____ tools daily. | their | theirs | them | they | un déterminant possessif devant le nom
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Il faut ici {{item.note}} : **{{item.correct}}**. « {{item.distractor1}} » a une autre fonction.'
        difficulty: 1
  - id: p5-reflexive-pronouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Mr. Dunn installed the software by _____. | himself | his | he | his own | Mr. Dunn
          - Ms. Pereira designed the logo _____. | herself | her | she | hers | Ms. Pereira
          - Guests may help _____ to coffee. | themselves | their | they | theirs | guests
          - We pride _____ on fast service. | ourselves | us | our | ours | we
          - The oven turns _____ off after an hour. | itself | its | its own | it's | the oven
          - 'Let me introduce _____: I am the new manager. | myself | me | my | mine | me'
          - Please familiarize _____ with the manual, Mr. Tan. | yourself | you | your | yours | you, sous-entendu
          - One should never blame _____ for bad weather. | oneself | one's | one's own | ones | one
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le pronom renvoie à « {{item.note}} » : il faut le réfléchi **{{item.correct}}**. « {{item.distractor1}} » ne peut pas reprendre ainsi le sujet.'
        difficulty: 2
  - id: p5-relative-words
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The engineer _____ designed this pump has retired. | who | which | whose | whom | reprend une personne, sujet du verbe
          - The lobby, _____ was just painted, looks brighter. | which | that | who | what | reprend une chose après une virgule
          - We met an author _____ books sell worldwide. | whose | who | which | whom | exprime la possession (« dont »)
          - This is the plant _____ our tires are made. | where | which | what | whose | reprend un lieu, devant une proposition complète
          - The client to _____ I spoke was satisfied. | whom | who | that | which | reprend une personne après une préposition
          - Everything _____ we sell is handmade. | that | what | who | whose | est le relatif attendu après everything
          - _____ customers want most is quick delivery. | What | That | Which | Whose | signifie « ce que », sans antécédent
          - _____ leaves last should lock the door. | Whoever | Anyone | Whom | Whose | signifie « quiconque » et sert de sujet à leaves
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** {{item.note}}. « {{item.distractor1}} » ne peut pas remplir cette fonction.'
        difficulty: 2
  - id: p5-time-prepositions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The report must be submitted _____ Friday at the latest. | by | until | since | within | fixe une date limite
          - The café stays open _____ midnight. | until | by | since | within | marque la fin d’une situation qui dure
          - We have lived here _____ six years. | for | since | during | from | introduit une durée
          - Phones must be off _____ the performance. | during | while | among | between | signifie « pendant », devant un nom
          - The line has been busy _____ eight o'clock. | since | for | during | within | donne le point de départ
          - Refunds are issued _____ ten days of purchase. | within | until | by | since | signifie « dans un délai de »
          - The fair opens _____ March 3. | on | in | at | to | précède une date précise
          - The tour begins _____ 9:30 sharp. | at | on | in | to | précède une heure
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** {{item.note}}. « {{item.distractor1}} » n’a pas cet emploi.'
        difficulty: 1
  - id: p5-place-prepositions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The bank is _____ the bakery and the post office. | between | among | through | along | entre deux éléments
          - The policy is popular _____ younger employees. | among | along | into | onto | parmi
          - We have branches _____ the country. | throughout | during | among | between | partout dans
          - Trees were planted _____ the riverbank. | along | among | between | during | le long de
          - The train passes _____ a long tunnel. | through | among | between | during | à travers
          - Do not lean _____ the glass door. | against | among | during | until | contre
          - The hotel is _____ from the station. | across | opposite of | beside | near | en face (across from)
          - Pour the mixture _____ a large bowl. | into | at | among | during | dans, avec mouvement
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie ici « {{item.note}} ». « {{item.distractor1}} » ne convient pas à ce complément.'
        difficulty: 1
  - id: p5-conjunction-or-preposition
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - _____ the rain, the market was crowded. | Despite | Although | Even though | However | malgré
          - _____ the room is small, it is comfortable. | Although | Despite | In spite of | However | bien que
          - The flight was canceled _____ heavy fog. | because of | because | since | as | à cause de
          - We hired more staff _____ demand had grown. | because | because of | due to | owing to | parce que
          - Please wait here _____ I check your file. | while | during | meanwhile | throughout | pendant que
          - Take an umbrella _____ it rains. | in case | in case of | due to | despite | au cas où
          - No one may enter _____ a badge. | without | unless | except that | although | sans
          - The road is closed _____ construction. | due to | because | now that | whereas | en raison de
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Une conjonction introduit un sujet et un verbe, une préposition un groupe nominal. Il faut donc **{{item.correct}}** (« {{item.note}} »), et non « {{item.distractor1}} ».
        difficulty: 2
  - id: p5-subordinating-conjunctions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You cannot board _____ you have a valid ticket. | unless | despite | whereas | so that | à moins que
          - Speak up _____ everyone can hear you. | so that | in order to | unless | whereas | pour que
          - The north site is growing, _____ the south site is shrinking. | whereas | despite | so that | unless | tandis que
          - Returns are accepted _____ the tags are still attached. | provided that | in case of | so as to | whereas | à condition que
          - We have not decided _____ to rent or buy. | whether | if | unless | either | si, entre deux choix
          - _____ the repairs are finished, we can finally reopen. | Now that | Due to | Unless | So as | maintenant que
          - The match will go ahead _____ it snows. | even if | despite | so that | in spite of | même si
          - It looks _____ the shipment will be late. | as though | even though | so that | unless | comme si
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le lien logique est « {{item.note}} » : **{{item.correct}}**. « {{item.distractor1}} » donnerait une phrase illogique ou incorrecte.'
        difficulty: 2
  - id: p5-paired-conjunctions
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You may pay _____ by card or in cash. | either | neither | both | not only | either… or
          - _____ the manager nor her assistant was available. | Neither | Either | Both | Not only | neither… nor
          - The course covers _____ theory and practice. | both | either | neither | whether | both… and
          - The van is not only cheap _____ also reliable. | but | and | or | nor | not only… but also
          - The hotel has neither a pool _____ a gym. | nor | or | and | but | neither… nor
          - Choose either the soup _____ the salad. | or | nor | and | but | either… or
          - The talk was so popular _____ we repeated it. | that | than | as | which | so… that
          - I would rather walk _____ wait for the bus. | than | that | then | to | would rather… than
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Ces mots vont par deux : **{{item.note}}**. Il faut donc **{{item.correct}}**, et « {{item.distractor1}} » n’entre pas dans cette paire.'
        difficulty: 1
  - id: p5-comparatives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The train is _____ than the bus. | faster | fastest | fast | as fast
          - This year's results are _____ than expected. | better | best | good | well
          - The new chairs are _____ than the old ones. | more comfortable | most comfortable | comfortable | comfortably
          - Traffic is _____ on Mondays than on Fridays. | worse | worst | bad | badly
          - We received _____ complaints than last year. | fewer | fewest | few | a few
          - The update runs _____ than the previous version. | more smoothly | most smoothly | smoothly | smooth
          - The parcel arrived _____ than promised. | earlier | earliest | early | as early
          - Renting is _____ than buying. | less expensive | least expensive | expensive | as expensive
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**Than** appelle un comparatif : **{{item.correct}}**. « {{item.distractor1}} » ne peut pas introduire cette comparaison.'
        difficulty: 1
  - id: p5-superlatives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - This is the _____ of our twelve warehouses. | largest | larger | large | largely
          - Friday is the _____ day of the whole week. | busiest | busier | busily | busyness
          - It is the _____ book I have ever read. | most useful | more useful | usefully | usefulness
          - Of the five bids, ours was the _____. | lowest | lower | lowly | lowering
          - Ms. Kerr is the _____ of all our pilots. | most experienced | more experienced | experience | experiencing
          - That was the _____ storm ever recorded here. | worst | worse | badly | worsen
          - We chose the _____ of the six possible routes. | shortest | shorter | shortly | shorten
          - It is by far the _____ hotel in the whole city. | best | better | well | good
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'On distingue un élément de tout un ensemble : superlatif, **{{item.correct}}**. Le comparatif « {{item.distractor1}} » ne compare que deux éléments.'
        difficulty: 1
  - id: p5-quantifiers
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - How _____ luggage may I bring? | much | many | few | several | précède un indénombrable
          - _____ employee receives a locker. | Every | All | Most | Several | précède un dénombrable singulier
          - Too _____ people signed up for the tour. | many | much | every | little | précède un pluriel
          - Only _____ seats are still available. | a few | a little | much | each | précède un pluriel
          - We have very _____ information about the buyer. | little | few | many | several | précède un indénombrable
          - _____ passengers must show a ticket. | All | Every | Each | Much | précède ici un pluriel
          - Could I have _____ copy of the agenda? | another | others | other | several | précède un dénombrable singulier
          - A large _____ of orders were delayed. | number | amount | deal | much | s’emploie avec un pluriel
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** {{item.note}}. « {{item.distractor1}} » ne s’accorde pas avec ce nom.'
        difficulty: 2
  - id: p5-degree-and-time-adverbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The parcel has not arrived _____. | yet | ever | soon | ago | pas encore, en fin de phrase négative
          - We are _____ waiting for a reply after three weeks. | still | yet | ever | ago | toujours
          - The hall is large _____ for 300 guests. | enough | too | very | so | assez, après l’adjectif
          - The box is _____ heavy for one person to lift. | too | enough | such | much | trop
          - It was _____ a good offer that we accepted at once. | such | so | very | too | si, devant a + adjectif + nom
          - The new model is _____ lighter than the old one. | much | very | too | more | beaucoup, devant un comparatif
          - Have you _____ visited our Lyon office? | ever | ago | soon | anymore | déjà, dans une question
          - That model is no _____ in production. | longer | anymore | yet | still | ne… plus (no longer)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie ici « {{item.note}} ». « {{item.distractor1}} » ne peut pas occuper cette place avec ce sens.'
        difficulty: 2
