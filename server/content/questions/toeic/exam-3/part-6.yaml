exam: TOEIC
part: '6'
collection: toeic-3
groups:
  - id: toeic-3-p6-01
    passage: |
      **To:** Hugh Tennant
      **From:** Solana Resort
      **Subject:** Your upcoming stay

      Dear Mr. Tennant,

      We look forward to welcoming you on July 8. Before you travel, we would like to (1) _____ you that our main swimming pool will be closed for repairs during your stay. (2) _____. It is only a five-minute walk away, and you need only show your room key at the gate.

      We realize that the pool may have been one of your reasons for (3) _____ our resort. If you would prefer to move your reservation to a later date, we will do so free of charge. (4) _____, we will see you in July as planned.

      Guest Relations, Solana Resort
    questions:
      - stem: Blank (1)
        correct: inform
        distractors:
          - explain
          - announce
          - describe
        explanation: >-
          **Inform** prend la personne pour complément direct. **Explain** exigerait **to you**.
        difficulty: 2
      - stem: Blank (2)
        correct: Guests may use the one at the Palm Club instead
        distractors:
          - The repairs were completed ahead of schedule
          - All of our rooms have recently been repainted
          - Swimming lessons must be booked in advance
        explanation: >-
          **It is only a five-minute walk away** décrit la piscine de remplacement. Des travaux déjà finis contrediraient la fermeture.
        difficulty: 2
      - stem: Blank (3)
        correct: choosing
        distractors:
          - choose
          - choice
          - chosen
        explanation: >-
          Après **for** et devant un complément direct, on emploie **-ing**. **Choice** demanderait un déterminant et **of**.
        difficulty: 1
      - stem: Blank (4)
        correct: Otherwise
        distractors:
          - Consequently
          - In addition
          - For example
        explanation: >-
          **Otherwise** (sinon) envisage le cas où le client ne change rien. **Consequently** ferait de juillet la conséquence d’un report.
        difficulty: 2
  - id: toeic-3-p6-02
    passage: |
      **Bring It Back to Threadwell**

      Do you have clothes that you no longer wear? Starting this month, you can drop (1) _____ off at any Threadwell store. We accept items of any brand, in any (2) _____. Those that can still be worn are passed on to local charities, while torn or stained ones are turned into insulation for homes.

      For every full bag you bring, you will receive a $5 voucher. (3) _____. It cannot, however, be exchanged for cash.

      The program (4) _____ at three of our stores last year, and customers handed in more than nine tons of clothing. With your help, we can do even better.
    questions:
      - stem: Blank (1)
        correct: them
        distractors:
          - it
          - theirs
          - themselves
        explanation: >-
          Le pronom reprend le pluriel **clothes**. **It** ne convient qu’à un singulier.
        difficulty: 1
      - stem: Blank (2)
        correct: condition
        distractors:
          - direction
          - location
          - position
        explanation: >-
          La suite distingue vêtements portables et abîmés : il s’agit de leur état. **Location** signifie « emplacement ».
        difficulty: 2
      - stem: Blank (3)
        correct: This can be put toward any purchase in our stores
        distractors:
          - Bags are available in several sizes and colors
          - Insulation helps to lower heating bills
          - Our stores open at nine o'clock
        explanation: >-
          **However** oppose ce que le bon permet à ce qu’il ne permet pas. Une phrase sur les sacs priverait **it** de son antécédent.
        difficulty: 2
      - stem: Blank (4)
        correct: was tested
        distractors:
          - will be tested
          - has tested
          - is testing
        explanation: >-
          **Last year** impose le prétérit, et le programme subit l’essai. **Has tested** est actif et incompatible avec cette date.
        difficulty: 2
  - id: toeic-3-p6-03
    passage: |
      **To:** All staff
      **From:** Deborah Kwan, Managing Director
      **Subject:** Samuel Ortiz

      I am delighted to announce that Samuel Ortiz has been (1) _____ to head of commercial lending, effective March 1.

      Samuel joined the bank as a teller fourteen years ago. Since then, he (2) _____ in almost every department, earning his finance degree in the evenings along the way. Clients value his patience and his (3) _____ knowledge of the local economy.

      His move leaves an opening for a senior loan officer. (4) _____. If you are interested, please speak to Human Resources by February 10.
    questions:
      - stem: Blank (1)
        correct: promoted
        distractors:
          - raised
          - improved
          - succeeded
        explanation: >-
          **Be promoted to** signifie « être promu au poste de ». **Raise** s’emploie pour un salaire.
        difficulty: 1
      - stem: Blank (2)
        correct: has worked
        distractors:
          - works
          - will work
          - is working
        explanation: >-
          **Since then** appelle le present perfect. Le présent est un calque du français.
        difficulty: 2
      - stem: Blank (3)
        correct: detailed
        distractors:
          - detail
          - detailing
          - details
        explanation: >-
          L’adjectif **detailed** qualifie **knowledge**. **Detailing** aurait un sens actif.
        difficulty: 1
      - stem: Blank (4)
        correct: We hope to fill the position from within the bank
        distractors:
          - He will be greatly missed after he retires
          - The loan was approved last week
          - Applications are no longer being accepted
        explanation: >-
          Un recrutement interne explique l’appel aux salariés intéressés. Dire que les candidatures sont closes contredirait la phrase suivante.
        difficulty: 2
  - id: toeic-3-p6-04
    passage: |
      **Before You Move Out**

      To ensure that your deposit is returned (1) _____, please follow these steps. First, give us at least thirty days' written notice. We will then arrange an inspection, (2) _____ you are welcome to attend.

      The apartment should be left as you found it. (3) _____. Larger holes and stained carpets, on the other hand, will be repaired at your expense.

      Finally, hand in all keys at our office and leave a forwarding address. Your deposit, minus any (4) _____, will be paid within fourteen days, together with a statement that explains each amount withheld.

      Granby Lettings
    questions:
      - stem: Blank (1)
        correct: promptly
        distractors:
          - prompt
          - promptness
          - prompting
        explanation: >-
          Un adverbe modifie **is returned**. **Prompt** est l’adjectif correspondant.
        difficulty: 1
      - stem: Blank (2)
        correct: which
        distractors:
          - what
          - whom
          - whose
        explanation: >-
          **Which** reprend **an inspection**, complément de **attend**. **What** n’a jamais d’antécédent.
        difficulty: 2
      - stem: Blank (3)
        correct: You will not be charged for small marks from picture hooks
        distractors:
          - Rent is due on the first day of every month
          - Most of our apartments have two bedrooms
          - Our inspectors have many years of experience in the industry
        explanation: >-
          **Larger holes… on the other hand** s’oppose aux petites marques tolérées. La phrase sur les inspecteurs ne prépare pas ce contraste.
        difficulty: 2
      - stem: Blank (4)
        correct: deductions
        distractors:
          - discounts
          - donations
          - destinations
        explanation: >-
          Les sommes retenues sur la caution sont des **deductions**. **Discounts** désigne des remises commerciales.
        difficulty: 3
