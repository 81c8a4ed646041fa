exam: TOEIC
part: '5'
templates:
  - id: p5-noun-after-possessive
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The budget was sent to the director for her _____. | approval | approve | approves | approvingly
          - Thank you for your _____ during the renovation. | cooperation | cooperate | cooperated | cooperatively
          - The firm announced its _____ into Asia. | expansion | expand | expanded | expansive
          - Please inform the front desk of your _____. | arrival | arrive | arrived | arrives
          - We congratulated Mr. Osei on his _____. | promotion | promote | promoted | promotional
          - The committee will explain its _____ on Monday. | decision | decide | decisive | decided
          - Volunteers received a gift for their _____. | participation | participate | participated | participates
          - Ms. Lund has handed in her _____. | resignation | resign | resigned | resigns
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Après un possessif, il faut ici un nom : **{{item.correct}}**. « {{item.distractor1}} » est un verbe et ne peut pas occuper cette place.'
        difficulty: 1
  - id: p5-adjective-before-noun
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - We are looking for a _____ supplier of paper. | reliable | reliably | rely | relies
          - The job comes with a _____ salary. | competitive | competitively | compete | competes
          - The hotel has a _____ lobby. | spacious | spaciously | spaciousness | spaces
          - Sales showed a _____ increase in May. | significant | significantly | significance | signify
          - The museum received a _____ donation. | generous | generously | generosity | generousness
          - Please provide an _____ estimate of the cost. | accurate | accurately | accuracies | inaccurately
          - The team found a _____ solution to the problem. | creative | creatively | create | creates
          - The launch was a _____ event. | memorable | memorably | memorize | memorizes
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Entre le déterminant et le nom, tu as besoin d’un adjectif : **{{item.correct}}**. L’adverbe « {{item.distractor1}} » ne qualifie pas un nom.'
        difficulty: 1
  - id: p5-adverb-after-verb
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - Read the contract _____ before signing it. | carefully | careful | care | carefulness
          - Our agents answer all inquiries _____. | promptly | prompt | promptness | prompts
          - The new printer operates _____. | quietly | quiet | quietness | quietest
          - Fuel prices rose _____ last winter. | sharply | sharp | sharpen | sharpness
          - Fasten the lid _____ before shipping. | securely | secure | security | secures
          - The elevators are inspected _____. | regularly | regular | regularity | regulate
          - Ms. Diallo speaks Korean _____. | fluently | fluent | fluency | more fluent
          - Each glass is wrapped _____. | individually | individual | individuality | individualize
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'La phrase est déjà complète : seul un adverbe, **{{item.correct}}**, peut préciser l’action. L’adjectif « {{item.distractor1}} » ne modifie pas un verbe.'
        difficulty: 1
  - id: p5-adverb-before-participle
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The bridge is _____ closed for repairs. | temporarily | temporary | temporariness | more temporary
          - Your subscription will be _____ renewed. | automatically | automatic | automate | automation
          - Mr. Varga has _____ completed the course. | successfully | successful | success | succeed
          - The branch is _____ located near the station. | conveniently | convenient | convenience | conveniences
          - Photography is _____ prohibited in the laboratory. | strictly | strict | stricter | strictness
          - The concert was _____ scheduled for June. | originally | original | origin | originate
          - All kitchens are _____ cleaned each night. | thoroughly | thorough | thoroughness | more thorough
          - The two firms have _____ signed an agreement. | recently | recent | recency | more recent
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Entre l’auxiliaire et le participe passé, seul un adverbe convient : **{{item.correct}}**. « {{item.distractor1}} » est un adjectif.'
        difficulty: 2
  - id: p5-adjective-after-linking-verb
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The chain has remained _____ despite rising rents. | profitable | profitably | profit | profits
          - The instructions seem _____ enough. | clear | clearly | clarity | clarify
          - Electric vans are becoming more _____. | affordable | affordably | afford | affords
          - The training proved very _____ to new staff. | useful | usefully | use | usefulness
          - Please stay _____ during the safety briefing. | attentive | attentively | attention | attend
          - Analysts remain _____ about next year. | optimistic | optimistically | optimism | optimize
          - The applicant seemed quite _____ at the interview. | confident | confidently | confidence | confide
          - Our schedule is fairly _____ this week. | flexible | flexibly | flexibility | flex
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Après un verbe d’état (be, remain, seem, become, prove), l’attribut est un adjectif : **{{item.correct}}**. L’adverbe « {{item.distractor1}} » décrirait une action.'
        difficulty: 2
  - id: p5-base-form-after-modal
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - All visitors must _____ at the gate. | register | to register | registering | registration
          - Employees should _____ their supervisor of any absence. | notify | notifies | notifying | notification
          - The new software will _____ our billing process. | simplify | simplifies | simplicity | simplifying
          - Guests may _____ a table online. | reserve | to reserve | reservation | reserving
          - The storm could _____ tomorrow's deliveries. | disrupt | disrupts | disruption | disruptive
          - Only managers can _____ refunds. | authorize | to authorize | authority | authorizing
          - The city might _____ the road next year. | widen | widens | width | widening
          - Candidates must _____ two references. | provide | to provide | provision | provided
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Après un modal, emploie la base verbale : **{{item.correct}}**. « {{item.distractor1}} » est impossible, car un modal n’est suivi ni de to, ni d’un -s, ni de -ing.'
        difficulty: 1
  - id: p5-person-or-activity-noun
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Each _____ must bring two copies of his or her résumé. | applicant | application | apply | applicable | candidat
          - We hired an _____ who has ten years of tax experience. | accountant | accounting | account | accountable | comptable
          - The _____ said that she would check the wiring next. | inspector | inspection | inspect | inspected | inspectrice
          - Every _____ is asked to wear his or her badge. | participant | participation | participate | participatory | participant
          - Mr. Haddad works as a _____ at an embassy. | translator | translation | translate | translated | traducteur
          - The _____ who designed the library won a prize. | architect | architecture | architectural | architecturally | architecte
          - Ms. Oyama is a regular _____ to our magazine. | contributor | contribution | contribute | contributed | collaboratrice
          - Ask your _____ whether he can change your shift. | supervisor | supervision | supervise | supervisory | responsable
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le sujet ou le complément désigne une personne : **{{item.correct}}** ({{item.note}}). « {{item.distractor1}} » nomme une activité ou une chose.'
        difficulty: 2
  - id: p5-participial-adjectives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - Customers were _____ with the quick service. | satisfied | satisfying | satisfy | satisfaction
          - The third-quarter results were _____. | disappointing | disappointed | disappoint | disappoints
          - Anyone _____ in the position should call Ms. Roy. | interested | interesting | interest | interests
          - Many users find the menu _____. | confusing | confused | confuse | confusion
          - We are _____ to announce our new partnership. | pleased | pleasing | please | pleasure
          - The twelve-hour flight was _____. | exhausting | exhausted | exhaust | exhaustion
          - The owners were _____ by the size of the crowd. | surprised | surprising | surprise | surprisingly
          - Teaching can be a very _____ career. | rewarding | rewarded | reward | rewards
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: La forme en -ing décrit ce qui provoque un sentiment, la forme en -ed la personne qui le ressent. Il faut donc **{{item.correct}}**, et non « {{item.distractor1}} ».
        difficulty: 2
  - id: p5-compound-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Customer _____ is our main goal. | satisfaction | satisfy | satisfied | satisfactory | satisfaction client
          - Check the _____ date on the label. | expiration | expire | expires | expiringly | date de péremption
          - All workers must follow the safety _____. | regulations | regulate | regulated | regulatory | règles de sécurité
          - Keep your receipts for travel _____. | expenses | expend | expensive | expensively | frais de déplacement
          - Worker _____ rose after the upgrade. | productivity | produces | productive | productively | productivité du personnel
          - Read the job _____ before applying. | description | describe | descriptive | describes | fiche de poste
          - Annual performance _____ begin next week. | evaluations | evaluate | evaluated | evaluative | entretiens d’évaluation
          - You will receive an order _____ by e-mail. | confirmation | confirm | confirmed | confirms | confirmation de commande
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Deux noms forment ici un nom composé, avec **{{item.correct}}** : « {{item.note}} ». Le verbe « {{item.distractor1}} » ne peut pas le compléter.'
        difficulty: 2
  - id: p5-adverb-before-adjective
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3]
        rows:
          - The lobby was _____ busy this morning. | unusually | unusual | unusualness | most unusual
          - Our packaging is _____ friendly. | environmentally | environmental | environment | environments
          - The two models are _____ identical. | virtually | virtual | virtue | virtuous
          - Online banking is _____ popular. | increasingly | increasing | increase | increases
          - The repair was _____ inexpensive. | relatively | relative | relation | relate
          - The company is _____ stable. | financially | financial | finance | finances
          - The agreement is _____ beneficial. | mutually | mutual | mutuality | more mutual
          - This year's harvest is _____ good. | exceptionally | exceptional | exception | except
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Pour modifier un adjectif, il faut un adverbe : **{{item.correct}}**. « {{item.distractor1}} », lui-même adjectif, ne peut pas jouer ce rôle.'
        difficulty: 2
