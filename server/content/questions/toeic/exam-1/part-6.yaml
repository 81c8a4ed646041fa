exam: TOEIC
part: '6'
collection: toeic-1
groups:
  - id: toeic-1-p6-01
    passage: |
      **To:** All staff
      **From:** Facilities Office
      **Subject:** Carpet replacement

      The carpets on the third floor (1) _____ this coming weekend. Before you leave on Friday, please remove all personal items from the floor around your desk and place them in the boxes provided. (2) _____. Our technicians will disconnect and move them for you.

      The work should be finished by Sunday evening. (3) _____, a slight smell of glue may remain on Monday morning. Anyone who is (4) _____ to such odors may work from home that day with a supervisor's approval.
    questions:
      - stem: Blank (1)
        correct: will be replaced
        distractors:
          - have been replaced
          - were replacing
          - will replace
        explanation: >-
          **This coming weekend** impose le futur, et la moquette subit l’action. **Have been replaced** la dirait déjà changée.
        difficulty: 2
      - stem: Blank (2)
        correct: Do not try to pack the computers yourself
        distractors:
          - The new color was chosen by the entire staff
          - Thank you for attending on Friday
          - The third floor opened last year
        explanation: >-
          **Disconnect and move them** renvoie à des appareils : les ordinateurs. La phrase sur la couleur ne donne aucun antécédent à **them**.
        difficulty: 2
      - stem: Blank (3)
        correct: However
        distractors:
          - Therefore
          - For example
          - Likewise
        explanation: >-
          Les travaux seront finis, mais l’odeur peut rester : c’est une opposition. **Therefore** marquerait une conséquence.
        difficulty: 2
      - stem: Blank (4)
        correct: sensitive
        distractors:
          - sensible
          - sensational
          - sentimental
        explanation: >-
          **Sensitive to** signifie « sensible à ». **Sensible** est un faux ami : « raisonnable ».
        difficulty: 3
  - id: toeic-1-p6-02
    passage: |
      **Discover the Alder Lake Inn**

      Looking for a quiet place for your next company retreat? The Alder Lake Inn is (1) _____ located just one hour from the capital. Our four meeting rooms come with video equipment, and (2) _____ has a view of the water. Between sessions, your team can borrow bicycles or relax in the lakeside sauna.

      Groups that book at least ten rooms receive a (3) _____ dinner on their first evening, a saving of $45 per person. (4) _____. To be sure of getting yours, call our events team today at 555-0142.
    questions:
      - stem: Blank (1)
        correct: conveniently
        distractors:
          - convenient
          - convenience
          - conveniences
        explanation: >-
          Un adverbe modifie le participe **located**. L’adjectif **convenient** ne peut pas tenir ce rôle.
        difficulty: 1
      - stem: Blank (2)
        correct: each
        distractors:
          - every
          - all
          - both
        explanation: >-
          **Each** s’emploie seul comme pronom, avec le singulier **has**. **Every** doit être suivi d’un nom.
        difficulty: 2
      - stem: Blank (3)
        correct: complimentary
        distractors:
          - complicated
          - compulsory
          - comprehensible
        explanation: >-
          L’économie de 45 $ montre que le dîner est offert : **complimentary**. **Compulsory** signifie « obligatoire ».
        difficulty: 2
      - stem: Blank (4)
        correct: The most popular dates fill up quickly
        distractors:
          - Unfortunately, the inn no longer hosts groups
          - We hope that you enjoyed your stay
          - Our chef trained in Italy
        explanation: >-
          **Getting yours** reprend les dates, qui partent vite. Une publicité s’adresse à de futurs clients, pas à ceux qui ont déjà séjourné.
        difficulty: 2
  - id: toeic-1-p6-03
    passage: |
      Dear Mr. Castellano,

      Your subscription to *Modern Table* will (1) _____ on April 30. We hope you have enjoyed a year of recipes and restaurant reviews, and we would be sorry to see you go.

      If you renew (2) _____ that date, you will keep your current rate of $36 a year. (3) _____. It contains every issue we have printed since 1998 and can be searched by ingredient.

      To continue receiving the magazine without (4) _____, simply return the enclosed card or visit our Web site.

      Sincerely,
      Ingrid Paulsen, Subscriber Services
    questions:
      - stem: Blank (1)
        correct: expire
        distractors:
          - exceed
          - expel
          - exhaust
        explanation: >-
          Un abonnement arrive à échéance : **expire**. **Exceed** (dépasser) demande un complément.
        difficulty: 1
      - stem: Blank (2)
        correct: before
        distractors:
          - until
          - since
          - while
        explanation: >-
          Il faut se réabonner avant l’échéance. **Until** décrit une action qui dure, ce que n’est pas un renouvellement.
        difficulty: 2
      - stem: Blank (3)
        correct: You will also gain access to our online archive
        distractors:
          - Your recipe will appear in a forthcoming issue of the magazine
          - We have received your payment
          - Several readers disagreed with the review
        explanation: >-
          **It contains every issue** décrit les archives en ligne. Un seul numéro ne peut pas contenir tous les autres.
        difficulty: 2
      - stem: Blank (4)
        correct: interruption
        distractors:
          - interrupt
          - interrupted
          - interruptive
        explanation: >-
          La préposition **without** appelle un nom. **Interrupted** est un participe.
        difficulty: 1
  - id: toeic-1-p6-04
    passage: |
      MILLBROOK (May 6) — Family-owned shoe retailer Denholm & Daughters announced yesterday that it (1) _____ its rival, Pavo Footwear. The sale, which was completed last week, doubles the number of stores the company operates.

      Shoppers will notice few changes at first. The newly acquired stores will keep their name until next spring. (2) _____. "They know their customers better than anyone, and we need (3) _____ experience," said company president Clara Denholm.

      Ms. Denholm added that the (4) _____ would allow the company to negotiate better prices with manufacturers.
    questions:
      - stem: Blank (1)
        correct: had purchased
        distractors:
          - would have purchased
          - was purchased
          - to purchase
        explanation: >-
          Le rachat précède l’annonce : plus-que-parfait actif. **Was purchased**, passif, ne peut pas avoir **its rival** pour complément.
        difficulty: 3
      - stem: Blank (2)
        correct: All of their employees will be retained as well
        distractors:
          - Spring is usually the busiest season for sandal sales
          - No buyer has been found so far
          - The factory will be sold instead
        explanation: >-
          La citation (**they know their customers**) justifie le maintien des salariés. Dire qu’il n’y a pas d’acheteur contredit le début.
        difficulty: 2
      - stem: Blank (3)
        correct: their
        distractors:
          - its
          - your
          - theirs
        explanation: >-
          L’expérience est celle des employés : **their**. **Theirs** ne précède jamais un nom.
        difficulty: 1
      - stem: Blank (4)
        correct: expansion
        distractors:
          - closure
          - resignation
          - investigation
        explanation: >-
          Doubler le nombre de magasins est une expansion. Aucune fermeture n’est annoncée.
        difficulty: 2
