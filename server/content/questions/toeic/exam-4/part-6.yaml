exam: TOEIC
part: '6'
collection: toeic-4
groups:
  - id: toeic-4-p6-01
    passage: |
      **To:** All production staff
      **Subject:** New time clocks

      On March 3, the punch-card machines at both entrances (1) _____ by badge readers. From that date, simply hold your employee badge against the reader when you arrive and leave. The new system will make payroll more (2) _____, since hours will no longer be copied by hand.

      Badges issued more than five years ago do not contain the necessary chip. (3) _____. Replacements are free and take only a few minutes to print. Please take care of this (4) _____ the end of February so that your hours are recorded correctly.
    questions:
      - stem: 'Blank (1)'
        correct: 'will be replaced'
        distractors:
          - 'will replace'
          - 'have been replacing'
          - 'replacing'
        explanation: >-
          Les machines subissent un remplacement à venir. « Will replace » est actif.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'accurate'
        distractors:
          - 'generous'
          - 'frequent'
          - 'expensive'
        explanation: >-
          Sans recopie manuelle, la paie est plus exacte. Elle n’est pas plus généreuse pour autant.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'If yours is one of them, visit the security office.'
        distractors:
          - 'The entrances were repainted five years ago.'
          - 'Overtime must be approved by a manager in advance.'
          - 'Thank you for returning it so quickly.'
        explanation: >-
          **One of them** renvoie aux anciens badges et prépare « replacements ». Les heures supplémentaires sont hors sujet.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'before'
        distractors:
          - 'during'
          - 'since'
          - 'between'
        explanation: >-
          **Before** fixe la date limite. « Since » renvoie à un point de départ passé.
        difficulty: 1
  - id: toeic-4-p6-02
    passage: |
      **Nights at the Calder Science Museum**

      Think museums are just for children? On the first Thursday of each month, we stay open late (1) _____ for adults. Explore the galleries without the crowds, enjoy live music, and chat with researchers about (2) _____ latest discoveries.

      Every evening has a different theme. (3) _____. Next month, we turn to the science of chocolate. Tickets are $15 and tend to sell out quickly. (4) _____, we recommend booking at least a week ahead. Museum members may bring one guest at no charge.
    questions:
      - stem: 'Blank (1)'
        correct: 'exclusively'
        distractors:
          - 'exclusive'
          - 'exclusion'
          - 'exclude'
        explanation: >-
          L’adverbe modifie « for adults ». « Exclusive » est un adjectif.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'their'
        distractors:
          - 'its'
          - 'your'
          - 'his'
        explanation: >-
          Les découvertes sont celles des chercheurs, au pluriel. « Its » renverrait à un singulier.
        difficulty: 1
      - stem: 'Blank (3)'
        correct: 'Recent topics have included volcanoes and robots.'
        distractors:
          - 'Children must be accompanied by a parent at these evenings.'
          - 'The café has therefore closed.'
          - 'She has worked here for a decade.'
        explanation: >-
          Ces exemples illustrent les thèmes. Les enfants ne participent pas à ces soirées.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'Therefore'
        distractors:
          - 'Nevertheless'
          - 'Similarly'
          - 'For instance'
        explanation: >-
          Réserver tôt est la conséquence de la forte demande. « Nevertheless » marquerait une opposition.
        difficulty: 2
  - id: toeic-4-p6-03
    passage: |
      Dear Mr. Halloran,

      Thank you for (1) _____ Greenacre Supply about the irrigation pump you bought in May. Our technician has examined it and found a faulty seal. Because this is a manufacturing (2) _____, the repair is fully covered by your warranty.

      Unfortunately, the part we need will not arrive for two weeks. We realize that you cannot leave your crops without water for so long. (3) _____. You may keep it (4) _____ your own pump has been repaired. Our driver will call you to arrange a convenient time.

      Sincerely,
      Paula Winters, Service Manager
    questions:
      - stem: 'Blank (1)'
        correct: 'contacting'
        distractors:
          - 'contact'
          - 'contacted'
          - 'to contact'
        explanation: >-
          Après la préposition **for**, le verbe prend -ing. L’infinitif est impossible.
        difficulty: 1
      - stem: 'Blank (2)'
        correct: 'defect'
        distractors:
          - 'process'
          - 'facility'
          - 'shortage'
        explanation: >-
          Un joint défectueux est un **manufacturing defect**. « Process » désigne un procédé.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'We will therefore lend you a similar model.'
        distractors:
          - 'Your warranty expired at the end of last month.'
          - 'These crops grow best in sandy soil.'
          - 'Please send us the pump for examination.'
        explanation: >-
          Le modèle prêté est le **it** de la phrase suivante. La pompe a déjà été examinée.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'until'
        distractors:
          - 'whereas'
          - 'despite'
          - 'as if'
        explanation: >-
          Le prêt dure jusqu’à la réparation. « Whereas » oppose deux faits.
        difficulty: 1
  - id: toeic-4-p6-04
    passage: |
      PORT ELLIS (June 8) — Marden Freight has put twelve electric trucks into service, making it the first carrier in the region (1) _____ so. The vehicles can travel 300 kilometers on a single charge. (2) _____. Longer journeys will still be made by diesel trucks for now.

      Drivers were (3) _____ doubtful about the change, but most now say they prefer the quieter cabs. The company expects savings on fuel to (4) _____ the higher purchase price within six years, and it plans to order twenty more vehicles next spring.
    questions:
      - stem: 'Blank (1)'
        correct: 'to do'
        distractors:
          - 'does'
          - 'done'
          - 'is doing'
        explanation: >-
          **The first… to do so** se construit avec l’infinitif. « Done » aurait un sens passif.
        difficulty: 2
      - stem: 'Blank (2)'
        correct: 'That is enough for most local routes.'
        distractors:
          - 'The charge will appear on your next statement.'
          - 'Diesel trucks are no longer in its fleet.'
          - 'The port welcomes cruise ships too.'
        explanation: >-
          **That** reprend l’autonomie, opposée ensuite aux longs trajets. Le diesel reste utilisé.
        difficulty: 2
      - stem: 'Blank (3)'
        correct: 'initially'
        distractors:
          - 'eventually'
          - 'currently'
          - 'mutually'
        explanation: >-
          **Initially** s’oppose à « now ». « Eventually », faux ami, signifie finalement.
        difficulty: 2
      - stem: 'Blank (4)'
        correct: 'offset'
        distractors:
          - 'overlook'
          - 'undergo'
          - 'reinforce'
        explanation: >-
          **Offset** signifie compenser. « Overlook » veut dire négliger.
        difficulty: 3
