exam: TOEIC
part: '1'
collection: toeic-3
questions:
  - id: toeic-3-p1-01
    image: reading-on-bench.png
    correct: She's reading outdoors.
    distractors:
      - She's searching through her bag.
      - She's leaning against a tree.
      - She's putting a book on a bench.
    explanation: >-
      Elle lit dans un parc, donc en plein air (**outdoors**). **Book** et **bench** sont visibles, mais elle tient le livre ouvert, elle ne le pose pas.
    difficulty: 1
  - id: toeic-3-p1-02
    image: loading-van.png
    correct: A man is carrying a box toward a truck.
    distractors:
      - A man is getting into the driver's seat.
      - The doors of a truck have all been shut.
      - Some packages are scattered on the road.
    explanation: >-
      Il avance vers le camion, un carton dans les bras. Les autres colis (**packages**) sont empilés à l’intérieur, pas éparpillés (**scattered**) sur la route.
    difficulty: 2
  - id: toeic-3-p1-03
    image: stirring-pot.png
    correct: He's stirring something in a pot.
    distractors:
      - He's slicing some vegetables.
      - He's putting on a hat.
      - He's taking a dish out of the oven.
    explanation: >-
      **Stir** veut dire « remuer ». Il porte déjà sa toque (**wearing**) : **putting on** décrirait le geste de la mettre.
    difficulty: 2
  - id: toeic-3-p1-04
    image: waiting-in-line.png
    correct: Some people are standing in line.
    distractors:
      - Some people are getting off a bus.
      - Some people are seated on a bench.
      - Some people are putting up a sign.
    explanation: >-
      **Stand in line** signifie « faire la queue ». Le panneau indique un arrêt, mais aucun bus n’est là : personne n’en descend (**get off**).
    difficulty: 1
  - id: toeic-3-p1-05
    image: empty-meeting-room.png
    correct: The seats around a table are unoccupied.
    distractors:
      - Some chairs have been stacked in a corner.
      - A meeting is being held in a conference room.
      - Some notes have been written on a board.
    explanation: >-
      Les chaises sont vides (**unoccupied**). C’est bien une salle de réunion, mais **is being held** voudrait dire qu’une réunion s’y tient.
    difficulty: 3
  - id: toeic-3-p1-06
    image: reaching-for-book.png
    correct: She's reaching for a book.
    distractors:
      - She's assembling a bookcase.
      - She's standing on a stool.
      - She's clearing off a table.
    explanation: >-
      **Reach for** signifie « tendre le bras pour prendre ». La bibliothèque (**bookcase**) est déjà montée, et la femme a les pieds au sol.
    difficulty: 2
