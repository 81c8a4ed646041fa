exam: TOEIC
part: '6'
collection: toeic-2
groups:
  - id: toeic-2-p6-01
    passage: |
      Dear Cardholder,

      To improve security, Tamar Bank is replacing all of its debit cards. Your new card (1) _____ by mail within the next two weeks. It will have a different number, but your personal code will stay the same.

      As soon as you receive the card, please (2) _____ it by calling the number on the sticker or by using it at any of our cash machines. (3) _____. You should then cut it up and throw it away.

      Remember to give your new number to any companies that bill you (4) _____, such as your telephone provider or gym. Otherwise, those monthly payments may be refused.

      Customer Services, Tamar Bank
    questions:
      - stem: Blank (1)
        correct: will arrive
        distractors:
          - arrived
          - has arrived
          - would have arrived
        explanation: >-
          **Within the next two weeks** situe l’action dans le futur. **Has arrived** la dirait déjà accomplie.
        difficulty: 1
      - stem: Blank (2)
        correct: activate
        distractors:
          - cancel
          - return
          - manufacture
        explanation: >-
          Une nouvelle carte s’active à la réception. L’annuler irait contre le but de la lettre.
        difficulty: 1
      - stem: Blank (3)
        correct: Your old card will stop working at that point
        distractors:
          - The new card comes in a choice of three colors
          - Our machines are serviced every night
          - Keep the new card in a safe place
        explanation: >-
          Ce qu’on découpe et jette est l’ancienne carte. Avec une phrase sur la nouvelle carte, **it** désignerait celle qu’il faut garder.
        difficulty: 2
      - stem: Blank (4)
        correct: automatically
        distractors:
          - automatic
          - automation
          - automated
        explanation: >-
          Un adverbe modifie le verbe **bill**. **Automatic** qualifierait un nom.
        difficulty: 1
  - id: toeic-2-p6-02
    passage: |
      **To:** Sales associates
      **From:** Noor Rahman, Store Manager
      **Subject:** Annual inventory

      Our annual inventory count will take place on Sunday, January 19. The store will be closed to the public (1) _____ the day so that nothing moves on or off the shelves while we work.

      Last year, the count took eleven hours. (2) _____. With these devices, we expect to finish in about half the time. If you have never used (3) _____, please see Gareth for a short lesson this week.

      Participation is (4) _____, but those who choose to come will be paid at one and a half times their normal rate. Lunch will be provided.
    questions:
      - stem: Blank (1)
        correct: throughout
        distractors:
          - between
          - among
          - while
        explanation: >-
          **Throughout the day** signifie « toute la journée ». **While** introduirait une proposition.
        difficulty: 2
      - stem: Blank (2)
        correct: This time, we have rented handheld scanners
        distractors:
          - Several customers complained about the closure
          - The shelves will be repainted in February
          - Gareth joined the company soon afterward
        explanation: >-
          **These devices** doit renvoyer à des appareils : les lecteurs de codes. Des étagères ne sont pas des **devices**.
        difficulty: 2
      - stem: Blank (3)
        correct: one
        distractors:
          - another
          - each
          - either
        explanation: >-
          **One** désigne un appareil quelconque de ce type. **Another** supposerait qu’on en a déjà utilisé un.
        difficulty: 2
      - stem: Blank (4)
        correct: voluntary
        distractors:
          - mandatory
          - temporary
          - preliminary
        explanation: >-
          **Those who choose to come** montre que l’on est libre de venir. **Mandatory** signifie « obligatoire ».
        difficulty: 2
  - id: toeic-2-p6-03
    passage: |
      **Night Train Returns**

      After a twelve-year absence, overnight rail service between Valmont and Port Sorrel will (1) _____ on June 1. The route was dropped when cheap flights drew passengers away. (2) _____, growing concern about the environment has brought many travelers back to rail.

      Trains will leave each city at 9:30 P.M. and arrive in time for breakfast. Passengers can choose between reclining seats and private cabins (3) _____ with showers. Fares start at €39, and tickets went on sale last Monday. (4) _____. In fact, the operator says that no cabins are left for any weekend in June.
    questions:
      - stem: Blank (1)
        correct: resume
        distractors:
          - conclude
          - summarize
          - withdraw
        explanation: >-
          **Resume** signifie « reprendre ». C’est un faux ami : « résumer » se dit **summarize**.
        difficulty: 2
      - stem: Blank (2)
        correct: Since then
        distractors:
          - For instance
          - In other words
          - Similarly
        explanation: >-
          **Since then** introduit l’évolution survenue depuis la suppression. **Similarly** annoncerait un fait de même sens, or la tendance s’inverse.
        difficulty: 2
      - stem: Blank (3)
        correct: equipped
        distractors:
          - equipping
          - equipment
          - equip
        explanation: >-
          Les cabines sont équipées : participe passé. **Equipping** aurait un sens actif.
        difficulty: 2
      - stem: Blank (4)
        correct: Early demand has been strong
        distractors:
          - Prices will be announced next month
          - The airport is also being enlarged
          - Breakfast is not included in the fare
        explanation: >-
          **In fact** renforce l’idée précédente avec les cabines complètes. Les tarifs sont déjà connus : ils ne restent pas à annoncer.
        difficulty: 2
  - id: toeic-2-p6-04
    passage: |
      Dear Ms. Brandvold,

      Thank you for sending us your manuscript, *A Year Above the Clouds*. Our editors were (1) _____ by your vivid descriptions of life at a mountain weather station.

      Regrettably, we are unable to offer you a contract. Heron House publishes fiction (2) _____, and a memoir would not fit our list. (3) _____. I suggest that you write to Alan Reeve at Cairn Books, which specializes in true stories about the outdoors. Feel free to mention my name when (4) _____ him.

      With best wishes,
      Judith Amsel, Senior Editor
    questions:
      - stem: Blank (1)
        correct: impressed
        distractors:
          - impressive
          - impression
          - impressing
        explanation: >-
          Les éditeurs ressentent l’effet : **impressed by**. **Impressive** décrirait le manuscrit.
        difficulty: 1
      - stem: Blank (2)
        correct: exclusively
        distractors:
          - approximately
          - reluctantly
          - formerly
        explanation: >-
          Si des mémoires n’ont pas leur place, c’est que la maison ne publie que de la fiction. **Formerly** (autrefois) contredit le présent.
        difficulty: 2
      - stem: Blank (3)
        correct: Still, the book deserves to find a publisher
        distractors:
          - We will therefore release it in the autumn
          - Please sign both copies of the enclosed contract
          - Your next novel is due in March
        explanation: >-
          La phrase relie le refus au conseil d’écrire ailleurs. Annoncer une parution contredirait le refus.
        difficulty: 2
      - stem: Blank (4)
        correct: contacting
        distractors:
          - contacted
          - contacts
          - to contact
        explanation: >-
          **When** suivi de **-ing** équivaut à **when you contact**. **Contacted**, passif, ne prendrait pas le complément **him**.
        difficulty: 2
