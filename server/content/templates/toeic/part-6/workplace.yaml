exam: TOEIC
part: '6'
templates:
  - id: p6-office-relocation
    variantCount: 20
    parameters:
      announcement:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Next month, we (1) _____ to Harbor Plaza. | will move | moved | had moved | moving | Next month annonce un futur
          - Two days ago, we (1) _____ a lease at Harbor Plaza. | signed | have signed | sign | will sign | Ago impose le prétérit
          - We have therefore decided (1) _____ to Harbor Plaza. | to relocate | relocating | relocate | relocated | Decide est suivi de to
          - Our headquarters will soon be (1) _____ to Harbor Plaza. | relocated | relocation | relocate | relocates | Le sujet subit l’action, au passif
      packing:
        columns: [said, correct, distractor1, distractor2, distractor3]
        rows:
          - Please label each one (2) _____. | clearly | clear | clarity | clarify
          - Please wrap fragile objects (2) _____. | carefully | careful | care | caring
          - Please close each one (2) _____ with tape. | securely | secure | security | secures
          - Please pack your files (2) _____. | neatly | neat | neatness | neatest
      feature:
        columns: [said, option, link]
        rows:
          - Harbor Plaza has its own cafeteria. (3) _____ | It serves hot meals until two o'clock. | cafeteria
          - Harbor Plaza has an underground garage. (3) _____ | Drivers can request a space there starting Monday. | garage
          - Harbor Plaza has a fitness room. (3) _____ | All tenants may work out in that room for free. | fitness room
          - Harbor Plaza has a rooftop garden. (3) _____ | Its trees provide welcome shade in summer. | rooftop garden
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Thank you in advance for your (4) _____. | patience | permit | patent | pattern | patience
          - We apologize for any (4) _____. | inconvenience | convenience | incentive | inventory | désagrément
          - Do not (4) _____ to ask me for help. | hesitate | doubt | delay | suspect | hésiter
          - We greatly (4) _____ your efforts. | appreciate | thank | apologize | congratulate | être reconnaissant de
    passage: |
      **To:** All staff
      **Subject:** Our new office

      As you know, we have outgrown our current building on Alder Street. {{announcement.said}} The new space is twice as large and is only a five-minute walk from the central station.

      Packing crates will be delivered to each department next week. {{packing.said}} The movers will take care of the furniture and computers over the weekend, so there should be no interruption to our work.

      {{feature.said}}

      We realize that a move creates extra work for everyone. {{closing.said}}

      Nadia Ferreira, Office Manager
    questions:
      - stem: Blank (1)
        correct: '{{announcement.correct}}'
        distractors:
          - '{{announcement.distractor1}}'
          - '{{announcement.distractor2}}'
          - '{{announcement.distractor3}}'
        explanation: '{{announcement.note}} : il faut **{{announcement.correct}}**, et non « {{announcement.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{packing.correct}}'
        distractors:
          - '{{packing.distractor1}}'
          - '{{packing.distractor2}}'
          - '{{packing.distractor3}}'
        explanation: 'Le verbe a déjà son complément : seul l’adverbe **{{packing.correct}}** peut le préciser. « {{packing.distractor1}} » est un adjectif.'
      - stem: Blank (3)
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{feature.option}} » prolonge **« {{feature.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: '**{{closing.correct}}** signifie « {{closing.note}} ». « {{closing.distractor1}} » ne convient pas au sens de la phrase.'
  - id: p6-job-offer
    variantCount: 20
    parameters:
      praise:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The panel found your portfolio very (1) _____. | impressive | impressively | impress | impression | un adjectif attribut
          - The panel was struck by your (1) _____. | enthusiasm | enthusiastic | enthusiastically | enthuse | un nom après le possessif
          - You answered our questions (1) _____. | confidently | confident | confidence | confide | un adverbe qui précise le verbe
          - Your (1) _____ knowledge of the industry stood out. | extensive | extensively | extend | extent | un adjectif devant le nom
      benefit:
        columns: [said, option, link]
        rows:
          - You may work from home twice a week. (2) _____ | Your team will agree on which two days. | twice a week
          - We will provide you with a company car. (2) _____ | Its fuel costs will also be covered. | company car
          - You will be offered Spanish lessons. (2) _____ | They are taught by a native speaker. | Spanish lessons
          - You will be eligible for an annual bonus. (2) _____ | It is paid out every December. | annual bonus
      deadline:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please return a signed copy (3) _____ August 10 at the latest. | by | until | since | within | fixe une date limite
          - Please return a signed copy (3) _____ ten days. | within | until | since | by | signifie « dans un délai de »
          - This offer remains open (3) _____ August 10. | until | by | since | at | marque la fin d’une situation qui dure
          - Please sign the contract (3) _____ returning it to us. | before | until | since | ahead | signifie « avant de », devant -ing
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We look forward to (4) _____ with you. | working | work | worked | works | look forward to + -ing
          - We hope (4) _____ from you soon. | to hear | hearing | hear | heard | hope + to
          - Please let me (4) _____ if you have questions. | know | to know | knowing | known | let + personne + base verbale
          - Thank you for (4) _____ our company. | considering | consider | to consider | considered | préposition + -ing
    passage: |
      Dear Ms. Whitlock,

      It was a pleasure to meet you last week. On behalf of Corvane Analytics, I am delighted to offer you the position of project coordinator. {{praise.said}}

      You would start on September 4 and report to Mr. Idris Bello, who heads our client services team. {{benefit.said}} Full details of your salary are given in the enclosed contract.

      {{deadline.said}} On your first day, please come to the main reception desk at nine o'clock, where a colleague will meet you. {{closing.said}}

      Sincerely,
      Helen Marsh, Human Resources
    questions:
      - stem: Blank (1)
        correct: '{{praise.correct}}'
        distractors:
          - '{{praise.distractor1}}'
          - '{{praise.distractor2}}'
          - '{{praise.distractor3}}'
        explanation: 'Il faut ici {{praise.note}} : **{{praise.correct}}**. « {{praise.distractor1}} » n’a pas la bonne nature.'
      - stem: Blank (2)
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{benefit.option}} » prolonge **« {{benefit.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{deadline.correct}}'
        distractors:
          - '{{deadline.distractor1}}'
          - '{{deadline.distractor2}}'
          - '{{deadline.distractor3}}'
        explanation: '**{{deadline.correct}}** {{deadline.note}}. « {{deadline.distractor1}} » n’a pas cet emploi.'
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: 'Retiens la construction **{{closing.note}}** : il faut **{{closing.correct}}**, et non « {{closing.distractor1}} ».'
  - id: p6-software-update
    variantCount: 20
    parameters:
      outage:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The system will be offline (1) _____ the installation. | during | while | when | meanwhile | pendant
          - The system will be offline (1) _____ we carry out the work. | while | during | throughout | meanwhile | pendant que
          - (1) _____ this work, the system will be offline. | Because of | Because | Although | Even if | à cause de
          - (1) _____ the job is complex, it should take only a weekend. | Although | Despite | In spite of | However | bien que
      feature:
        columns: [said, option, link]
        rows:
          - For example, the text on screen will be larger. (2) _____ | This should make it easier on the eyes. | larger
          - For example, there will be a mobile application. (2) _____ | It can be downloaded to any phone. | mobile application
          - For example, menus will be offered in four languages. (2) _____ | These include German and Japanese. | four languages
          - For example, reports will load in just two seconds. (2) _____ | At present, the wait can be a full minute. | two seconds
      warning:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (3) _____, you may lose unsaved files. | Otherwise | Likewise | Instead | For example | sinon
          - (3) _____, unplug any external drives. | In addition | In contrast | Otherwise | For instance | de plus
          - (3) _____, do not unplug it, as we need the power connected. | However | Similarly | For example | As a result | cependant
          - (3) _____, none of your files will be lost. | That way | On the contrary | Otherwise | Instead | de cette façon
      help:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please do not share (4) _____ with anyone. | it | its | itself | them | un pronom complément singulier, pour password
          - If you cannot do this by (4) _____, just call. | yourself | your | yours | you | un réfléchi après by (« seul »)
          - If anything is unclear, (4) _____ technicians will help. | our | ours | us | we | un déterminant possessif
          - Anyone (4) _____ has trouble should call us. | who | which | whose | whom | un relatif sujet qui reprend une personne
    passage: |
      **To:** All employees
      **From:** Technical Support

      This Saturday, our team will install a new version of the software that we use to manage customer accounts. {{outage.said}} We expect everything to be back to normal by Sunday evening.

      The update brings several improvements that many of you have requested. {{feature.said}}

      Before you leave on Friday, please save your work and shut down your computer. {{warning.said}} When you log in on Monday, you will be asked to choose a new password. {{help.said}} You can reach the help desk at extension 410 from eight to six.
    questions:
      - stem: Blank (1)
        correct: '{{outage.correct}}'
        distractors:
          - '{{outage.distractor1}}'
          - '{{outage.distractor2}}'
          - '{{outage.distractor3}}'
        explanation: Une conjonction introduit un sujet et un verbe, une préposition un nom. Il faut **{{outage.correct}}** (« {{outage.note}} »), et non « {{outage.distractor1}} ».
      - stem: Blank (2)
        correct: '{{feature.option}}'
        distractorsFrom: feature.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{feature.option}} » prolonge **« {{feature.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{warning.correct}}'
        distractors:
          - '{{warning.distractor1}}'
          - '{{warning.distractor2}}'
          - '{{warning.distractor3}}'
        explanation: 'Le lien avec la phrase précédente est « {{warning.note}} » : **{{warning.correct}}**. « {{warning.distractor1}} » exprime un autre rapport logique.'
      - stem: Blank (4)
        correct: '{{help.correct}}'
        distractors:
          - '{{help.distractor1}}'
          - '{{help.distractor2}}'
          - '{{help.distractor3}}'
        explanation: 'Il faut ici {{help.note}} : **{{help.correct}}**. « {{help.distractor1}} » a une autre fonction.'
  - id: p6-retirement-announcement
    variantCount: 20
    parameters:
      career:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - He (1) _____ the department since 2009. | has led | leads | is leading | will lead | Since appelle le present perfect
          - He (1) _____ out as a stock clerk three decades ago. | started | has started | starts | will start | Ago impose le prétérit
          - He (1) _____ to his current role in 2009. | was promoted | promoted | has promoted | is promoting | Il a reçu la promotion, d’où le passif
          - Before (1) _____ us, he worked on a farm. | joining | join | joined | to join | Une préposition est suivie de -ing
      plan:
        columns: [said, option, link]
        rows:
          - He has just bought a small boat. (2) _____ | He hopes to sail it along the coast. | boat
          - He has begun writing a novel. (2) _____ | Its first chapter is already finished. | novel
          - He has signed up for piano lessons. (2) _____ | He has always wanted to play the instrument. | piano
          - He owns a small apple orchard. (2) _____ | Its trees will now get his full attention. | orchard
      successor:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - She is already familiar (3) _____ our suppliers. | with | of | at | on | familiar with
          - She will be responsible (3) _____ a team of nine. | for | of | at | on | responsible for
          - She specializes (3) _____ contract negotiation. | in | on | at | to | specialize in
          - She will be in charge (3) _____ all supplier contracts. | of | for | to | on | in charge of
      reply:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - If you plan to (4) _____, please tell Ms. Young. | attend | await | expect | belong | être présent
          - To (4) _____ to his gift, please see Ms. Young. | contribute | attribute | distribute | provide | participer à
          - Please (4) _____ Ms. Young know if you are coming. | let | make | tell | allow | faire savoir (let know)
          - Please (4) _____ your attendance with Ms. Young. | confirm | conform | inform | confide | confirmer
    passage: |
      **Staff News**

      After thirty-one years with Pellam Foods, our head of purchasing, Gordon Achebe, will retire at the end of June. {{career.said}} Colleagues describe him as a generous teacher who always has time for a question.

      Mr. Achebe does not expect to be bored. {{plan.said}}

      His duties will pass to Lena Sorvino, who is currently his deputy. {{successor.said}}

      A farewell reception will be held in the staff dining room on June 27 at four o'clock. All employees are welcome, and light refreshments will be served. {{reply.said}}
    questions:
      - stem: Blank (1)
        correct: '{{career.correct}}'
        distractors:
          - '{{career.distractor1}}'
          - '{{career.distractor2}}'
          - '{{career.distractor3}}'
        explanation: '{{career.note}} : il faut **{{career.correct}}**, et non « {{career.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{plan.option}}'
        distractorsFrom: plan.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{plan.option}} » prolonge **« {{plan.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{successor.correct}}'
        distractors:
          - '{{successor.distractor1}}'
          - '{{successor.distractor2}}'
          - '{{successor.distractor3}}'
        explanation: Retiens la construction **{{successor.note}}**. « {{successor.distractor1}} » ne s’emploie pas ici.
      - stem: Blank (4)
        correct: '{{reply.correct}}'
        distractors:
          - '{{reply.distractor1}}'
          - '{{reply.distractor2}}'
          - '{{reply.distractor3}}'
        explanation: '**{{reply.correct}}** signifie « {{reply.note}} ». « {{reply.distractor1}} » ne convient pas à cette phrase.'
  - id: p6-expense-policy
    variantCount: 20
    parameters:
      advantage:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The new system is much (1) _____ than the old one. | faster | fastest | fast | as fast | Than appelle un comparatif
          - This is the (1) _____ method of all those we tested. | simplest | simpler | simply | simplicity | Of all appelle un superlatif
          - This will let us process claims more (1) _____. | efficiently | efficient | efficiency | efficiencies | Un adverbe modifie le verbe process
          - The Web site is as (1) _____ as an online bank. | secure | securely | more secure | security | Après is, as… as encadre un adjectif simple
      rule:
        columns: [said, option, link]
        rows:
          - The limit for hotels will rise to $180. (2) _____ | This nightly amount includes local taxes. | hotels
          - Taxis may be used only after 9 P.M. (2) _____ | Before that hour, please take public transportation. | 9 P.M.
          - Flights must be booked in economy class. (2) _____ | Seat upgrades on board are at your own expense. | Flights
          - Dinners with clients will be limited to four guests. (2) _____ | Larger meals require a director's signature. | Dinners
      condition:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Claims will be rejected (3) _____ receipts are attached. | unless | despite | so that | whereas | à moins que
          - Scan them (3) _____ we can check each amount. | so that | in order to | unless | whereas | pour que
          - Photos of them are acceptable (3) _____ they are legible. | as long as | as well as | in case of | unless | à condition que
          - No claim can be paid (3) _____ them. | without | unless | except | although | sans
      session:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (4) _____ is optional but recommended. | Attendance | Attend | Attended | Attentive | un nom sujet
          - Frequent travelers are (4) _____ encouraged to come. | strongly | strong | strength | strengthen | un adverbe devant le participe
          - A (4) _____ guide will be handed out there. | helpful | helpfully | helps | helpfulness | un adjectif devant le nom
          - Ms. Quist will (4) _____ each step. | explain | explanation | explanatory | explaining | une base verbale après will
    passage: |
      **Memo: Business travel**

      Beginning on March 1, the company will change the way it handles travel expenses. Paper forms will no longer be accepted, and all claims must be entered online. {{advantage.said}}

      One spending rule is also changing. {{rule.said}}

      As before, you must obtain your manager's approval before making any booking, and you must keep all of your receipts. {{condition.said}} Approved amounts will be added to your next monthly paycheck.

      The accounting department will hold a short demonstration in Room 12 on February 20 at ten o'clock. {{session.said}}
    questions:
      - stem: Blank (1)
        correct: '{{advantage.correct}}'
        distractors:
          - '{{advantage.distractor1}}'
          - '{{advantage.distractor2}}'
          - '{{advantage.distractor3}}'
        explanation: '{{advantage.note}} : il faut **{{advantage.correct}}**, et non « {{advantage.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{rule.option}}'
        distractorsFrom: rule.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{rule.option}} » prolonge **« {{rule.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{condition.correct}}'
        distractors:
          - '{{condition.distractor1}}'
          - '{{condition.distractor2}}'
          - '{{condition.distractor3}}'
        explanation: 'Le lien logique est « {{condition.note}} » : **{{condition.correct}}**. « {{condition.distractor1}} » rendrait la phrase illogique ou incorrecte.'
      - stem: Blank (4)
        correct: '{{session.correct}}'
        distractors:
          - '{{session.distractor1}}'
          - '{{session.distractor2}}'
          - '{{session.distractor3}}'
        explanation: 'Il faut ici {{session.note}} : **{{session.correct}}**. « {{session.distractor1}} » n’a pas la bonne nature.'
  - id: p6-factory-safety
    variantCount: 20
    parameters:
      result:
        columns: [said, correct, distractor1, distractor2, distractor3]
        rows:
          - Overall, she was (1) _____ with our procedures. | satisfied | satisfying | satisfy | satisfaction
          - Overall, her findings were (1) _____. | encouraging | encouraged | encourage | encourages
          - She was (1) _____ by how clean the site is. | impressed | impressing | impress | impression
          - Most of her comments were (1) _____. | reassuring | reassured | reassure | reassures
      issue:
        columns: [said, option, link]
        rows:
          - The lighting in the loading area is too dim. (2) _____ | Brighter lamps will be fitted there this week. | lighting
          - Boxes are often left in front of the exits. (2) _____ | These doors must be kept clear at all times. | exits
          - The cutting machines are too loud. (2) _____ | Covers will be added to reduce their noise. | too loud
          - The floor near the sinks is often wet. (2) _____ | Rubber mats will be laid there to prevent slips. | wet
      equipment:
        columns: [said, correct, distractor1, distractor2, distractor3]
        rows:
          - Damaged items must (3) _____ immediately. | be discarded | discard | be discarding | have discarded
          - These items should (3) _____ for damage daily. | be checked | check | be checking | have checked
          - Both (3) _____ by the company at no cost. | are provided | provide | are providing | have provided
          - Anyone without them (3) _____ to leave the area. | will be asked | asking | to ask | having asked
      report:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - If you notice a (4) _____, tell your supervisor. | hazard | chance | luck | safety | danger
          - Your reports help us (4) _____ accidents. | prevent | warn | forbid | preserve | éviter
          - Please (4) _____ with all posted rules. | comply | obey | follow | respect | se conformer
          - Always take (4) _____ when lifting heavy loads. | precautions | predictions | previews | preventions | précautions
    passage: |
      **Notice to all production staff**

      Last month, an outside consultant inspected our Redfield plant. {{result.said}} However, her report identified one area in which we can do better.

      {{issue.said}}

      We would also like to remind you that protective glasses and boots are required on the factory floor at all times. {{equipment.said}} Replacements can be picked up from the supply room at the start of any shift.

      Finally, keeping the plant safe is a job for everyone, not only for managers. {{report.said}} Thank you for helping us to protect one another.
    questions:
      - stem: Blank (1)
        correct: '{{result.correct}}'
        distractors:
          - '{{result.distractor1}}'
          - '{{result.distractor2}}'
          - '{{result.distractor3}}'
        explanation: Pour un sentiment, -ed décrit celui qui le ressent et -ing ce qui le provoque. Il faut **{{result.correct}}**, et non « {{result.distractor1}} ».
      - stem: Blank (2)
        correct: '{{issue.option}}'
        distractorsFrom: issue.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{issue.option}} » prolonge **« {{issue.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{equipment.correct}}'
        distractors:
          - '{{equipment.distractor1}}'
          - '{{equipment.distractor2}}'
          - '{{equipment.distractor3}}'
        explanation: 'Le sujet subit l’action : il faut le passif, **{{equipment.correct}}**. « {{equipment.distractor1}} » est à l’actif.'
      - stem: Blank (4)
        correct: '{{report.correct}}'
        distractors:
          - '{{report.distractor1}}'
          - '{{report.distractor2}}'
          - '{{report.distractor3}}'
        explanation: '**{{report.correct}}** signifie « {{report.note}} ». « {{report.distractor1}} » ne convient pas à cette phrase.'
  - id: p6-training-workshop
    variantCount: 20
    parameters:
      trainer:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - It will be led by Ana Duarte, (1) _____ is a former radio host. | who | which | whose | whom | reprend une personne, sujet du verbe
          - It will be led by Ana Duarte, (1) _____ books you may know. | whose | who | which | whom | exprime la possession
          - The session, (1) _____ starts at nine, will be led by Ana Duarte. | which | that | who | what | reprend une chose après une virgule
          - It will be held in Room 5, (1) _____ Ana Duarte will be our trainer. | where | which | what | whose | reprend un lieu devant une proposition complète
      activity:
        columns: [said, option, link]
        rows:
          - Each of you will be filmed giving a speech. (2) _____ | You can keep the video to review later. | filmed
          - You will redesign one of your old slide shows. (2) _____ | Please bring that file on a laptop. | slide shows
          - Two actors will play difficult customers. (2) _____ | Both have been told to interrupt you often. | Two actors
          - You will learn three breathing exercises. (2) _____ | All three help to calm the nerves. | three breathing exercises
      seats:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Only (3) _____ seats are available. | a few | a little | much | every | précède un pluriel
          - There is not (3) _____ space, so seats are limited. | much | many | few | several | précède un indénombrable
          - (3) _____ participant needs a reserved seat. | Each | All | Most | Several | précède un singulier
          - The (3) _____ of seats is limited to fifteen. | number | amount | deal | much | s’emploie avec un pluriel
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - I hope you will (4) _____ advantage of this opportunity. | take | make | get | pull | take advantage of (profiter de)
          - Please (4) _____ sure that your manager is informed. | make | do | take | put | make sure (s’assurer)
          - Please (4) _____ in mind that we start promptly. | keep | stay | guard | remain | keep in mind (garder à l’esprit)
          - (4) _____ free to contact me with questions. | Feel | Make | Have | Take | feel free to (ne pas hésiter à)
    passage: |
      **To:** Sales team
      **Subject:** Presentation skills workshop

      In our recent staff survey, many of you asked for help with public speaking. We have therefore arranged a one-day workshop on October 12. {{trainer.said}} She has coached sales teams in more than twenty countries.

      The morning will be devoted to planning a talk, and the afternoon will be more practical. {{activity.said}}

      {{seats.said}} To reserve yours, reply to this message by the end of the week. Lunch will be provided, and the day will count as normal working time. {{closing.said}}

      Tomas Lindgren, Training Coordinator
    questions:
      - stem: Blank (1)
        correct: '{{trainer.correct}}'
        distractors:
          - '{{trainer.distractor1}}'
          - '{{trainer.distractor2}}'
          - '{{trainer.distractor3}}'
        explanation: '**{{trainer.correct}}** {{trainer.note}}. « {{trainer.distractor1}} » ne peut pas remplir cette fonction.'
      - stem: Blank (2)
        correct: '{{activity.option}}'
        distractorsFrom: activity.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{activity.option}} » prolonge **« {{activity.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{seats.correct}}'
        distractors:
          - '{{seats.distractor1}}'
          - '{{seats.distractor2}}'
          - '{{seats.distractor3}}'
        explanation: '**{{seats.correct}}** {{seats.note}}. « {{seats.distractor1}} » ne s’accorde pas avec ce nom.'
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: L’expression est **{{closing.note}}**. « {{closing.distractor1}} » ne s’y emploie pas.
