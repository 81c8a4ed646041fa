exam: TOEIC
part: '1'
collection: toeic-1
questions:
  - id: toeic-1-p1-01
    image: typing-laptop.png
    correct: She's typing on a laptop.
    distractors:
      - She's drinking from a mug.
      - She's opening a window.
      - She's stacking some books on a shelf.
    explanation: >-
      Ses deux mains sont sur le clavier : **typing** veut dire « taper ». La tasse (**mug**) est bien là, mais posée sur le bureau : elle ne boit pas.
    difficulty: 1
  - id: toeic-1-p1-02
    image: pushing-cart.png
    correct: He's pushing a cart.
    distractors:
      - He's taping up a box.
      - He's climbing onto a shelf.
      - He's taking off his cap.
    explanation: >-
      Il pousse un chariot (**cart**) chargé de cartons. Le mot **box** attire l’oreille, mais il n’en ferme aucun avec du ruban adhésif (**tape up**).
    difficulty: 1
  - id: toeic-1-p1-03
    image: watering-plant.png
    correct: A woman is watering a plant.
    distractors:
      - A woman is drinking some water.
      - A woman is planting a tree.
      - A woman is picking up a flowerpot.
    explanation: >-
      **To water** veut dire « arroser ». **Some water** et **planting** reprennent les mêmes sons pour décrire des actions qu’on ne voit pas.
    difficulty: 1
  - id: toeic-1-p1-04
    image: shaking-hands.png
    correct: They're greeting each other.
    distractors:
      - They're looking out the window.
      - They're walking through a doorway.
      - They're handing out some documents.
    explanation: >-
      Ils se serrent la main, donc ils se saluent (**greet each other**). **Hand out** contient le mot « main », mais signifie « distribuer ».
    difficulty: 2
  - id: toeic-1-p1-05
    image: parked-bicycles.png
    correct: Some bicycles are lined up along a fence.
    distractors:
      - Some people are cycling through a park.
      - A wooden fence is being painted.
      - Some bicycles have been loaded onto a truck.
    explanation: >-
      Les vélos sont alignés (**lined up**) le long d’une clôture. **Is being painted** suppose que quelqu’un peint en ce moment, or il n’y a personne.
    difficulty: 2
  - id: toeic-1-p1-06
    image: painting-wall.png
    correct: Paint is being applied to a wall.
    distractors:
      - A ladder is being carried across a room.
      - Some cans have been placed on a shelf.
      - A worker is rolling up a carpet.
    explanation: >-
      **Is being applied** décrit l’action en cours : l’homme étale de la peinture. Il tient un rouleau (**roller**), mais n’enroule (**roll up**) aucun tapis.
    difficulty: 3
