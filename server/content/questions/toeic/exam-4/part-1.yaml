exam: TOEIC
part: '1'
collection: toeic-4
questions:
  - id: toeic-4-p1-01
    image: riding-bicycle.png
    correct: He's riding a bicycle.
    distractors:
      - He's repairing a wheel.
      - He's removing his helmet.
      - He's writing on a sign.
    explanation: >-
      Il roule à vélo (**riding**), les deux mains sur le guidon. **Writing** se prononce presque de la même façon, mais il n’écrit rien.
    difficulty: 1
  - id: toeic-4-p1-02
    image: using-copier.png
    correct: A woman is using some office equipment.
    distractors:
      - A woman is making a cup of coffee.
      - A woman is pinning a notice to a board.
      - A woman is opening a cardboard box.
    explanation: >-
      **Office equipment** est le terme général pour la photocopieuse. **Coffee** ressemble à **copy** : c’est un piège sonore.
    difficulty: 2
  - id: toeic-4-p1-03
    image: carrying-sofa.png
    correct: They're moving a piece of furniture.
    distractors:
      - They're relaxing on a sofa.
      - They're unpacking some boxes.
      - They're measuring a window.
    explanation: >-
      Ils portent un canapé, c’est-à-dire un meuble (**a piece of furniture**). Le mot **sofa** est juste, mais personne n’y est assis.
    difficulty: 2
  - id: toeic-4-p1-04
    image: shopping-cart.png
    correct: A shopper is pushing a cart past some shelves.
    distractors:
      - A shopper is paying for her groceries.
      - Some bottles have fallen onto the floor.
      - An employee is restocking some empty shelves.
    explanation: >-
      La cliente pousse son chariot devant les rayons. Elle a des courses (**groceries**), mais elle n’est pas en train de les payer.
    difficulty: 2
  - id: toeic-4-p1-05
    image: terrace-umbrellas.png
    correct: Umbrellas have been opened above some tables.
    distractors:
      - Some customers are dining on a patio.
      - Some chairs have been turned upside down.
      - A row of bushes is being trimmed.
    explanation: >-
      **Umbrella** désigne aussi un parasol, et **have been opened** décrit un état. C’est bien une terrasse (**patio**), mais aucun client n’y mange.
    difficulty: 3
  - id: toeic-4-p1-06
    image: pushing-wheelbarrow.png
    correct: A worker is transporting a load in a wheelbarrow.
    distractors:
      - A worker is laying bricks on top of a wall.
      - A crane is lifting some building materials.
      - A worker is digging a hole with a shovel.
    explanation: >-
      L’ouvrier pousse une brouette (**wheelbarrow**) pleine. La grue (**crane**) est visible, mais rien ne pend à son crochet.
    difficulty: 3
