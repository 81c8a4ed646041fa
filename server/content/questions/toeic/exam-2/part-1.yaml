exam: TOEIC
part: '1'
collection: toeic-2
questions:
  - id: toeic-2-p1-01
    image: talking-on-phone.png
    correct: He's talking on the phone.
    distractors:
      - He's hanging up a picture.
      - He's taking a book from a shelf.
      - He's pointing at a clock.
    explanation: >-
      Il tient le combiné à l’oreille. **Hang up** évoque le téléphone (« raccrocher »), mais avec **a picture**, il signifie « accrocher un tableau ».
    difficulty: 1
  - id: toeic-2-p1-02
    image: presenting-chart.png
    correct: A woman is pointing at a chart.
    distractors:
      - A woman is passing out some papers.
      - The audience members are leaving their seats.
      - A man is drawing on a board.
    explanation: >-
      La femme debout montre un graphique (**chart**). Le public (**audience**) est bien là, mais il reste assis.
    difficulty: 2
  - id: toeic-2-p1-03
    image: sweeping-sidewalk.png
    correct: He's sweeping up some leaves.
    distractors:
      - He's washing a shop window.
      - He's trimming the branches of a tree.
      - He's sleeping under an awning.
    explanation: >-
      **Sweep up** veut dire « ramasser au balai ». Ne confonds pas **sweeping** et **sleeping** : un seul son les sépare.
    difficulty: 2
  - id: toeic-2-p1-04
    image: carrying-tray.png
    correct: A server is carrying a tray.
    distractors:
      - A server is wiping a table.
      - Some diners are reading their menus.
      - Some glasses are being filled.
    explanation: >-
      Le serveur porte un plateau (**tray**). Les verres sont déjà pleins : **are being filled** voudrait dire qu’on les remplit en ce moment.
    difficulty: 1
  - id: toeic-2-p1-05
    image: docked-boats.png
    correct: Some boats are tied to a dock.
    distractors:
      - Some passengers are boarding a ferry.
      - A ship is passing under a bridge.
      - Some boats have been pulled onto a beach.
    explanation: >-
      Des cordes attachent les bateaux au ponton (**dock**). Ils flottent : ils n’ont pas été tirés sur une plage (**pulled onto a beach**).
    difficulty: 2
  - id: toeic-2-p1-06
    image: pulling-suitcase.png
    correct: She's wheeling her luggage behind her.
    distractors:
      - She's unpacking a suitcase.
      - She's taking a seat on an airplane.
      - She's lifting a bag onto a counter.
    explanation: >-
      Le verbe **wheel** signifie « faire rouler », et **luggage** désigne sa valise. **Suitcase** est le bon objet, mais **unpack** veut dire « défaire ».
    difficulty: 2
