exam: TOEIC
part: '1'
collection: toeic-6
questions:
  - id: toeic-6-p1-01
    image: taking-photo.png
    correct: He's taking a photograph.
    distractors:
      - He's climbing a mountain.
      - He's swimming in a pond.
      - He's packing a camera in his bag.
    explanation: >-
      Il tient l’appareil devant son visage. **Camera** et **bag** sont visibles, mais il ne range (**pack**) rien dans son sac.
    difficulty: 1
  - id: toeic-6-p1-02
    image: climbing-stairs.png
    correct: She's holding on to a railing.
    distractors:
      - She's going down a staircase.
      - She's staring out the window.
      - She's carrying a plant upstairs.
    explanation: >-
      Sa main est posée sur la rampe (**railing**). Elle monte l’escalier : **going down** dit le contraire.
    difficulty: 2
  - id: toeic-6-p1-03
    image: changing-tire.png
    correct: A man is kneeling next to a vehicle.
    distractors:
      - A man is sitting behind the wheel.
      - A man is hanging tools on a wall.
      - A man is looking under the hood of a car.
    explanation: >-
      Il a un genou à terre (**kneeling**) près de la voiture. Il tient une roue, mais **behind the wheel** signifie « au volant ».
    difficulty: 2
  - id: toeic-6-p1-04
    image: wiping-window.png
    correct: She's wiping a window.
    distractors:
      - She's mopping the floor.
      - She's emptying a bucket.
      - She's closing some curtains.
    explanation: >-
      **Wipe** veut dire « essuyer ». Elle fait bien le ménage, mais **mop the floor** signifie « passer la serpillière ».
    difficulty: 1
  - id: toeic-6-p1-05
    image: living-room.png
    correct: Some artwork is hanging above a couch.
    distractors:
      - Some cushions have been piled on a rug.
      - A lamp has been placed on a desk.
      - A potted plant is suspended from the ceiling.
    explanation: >-
      **Artwork** désigne le tableau et **couch** le canapé. Les coussins (**cushions**) sont sur le canapé, pas sur le tapis (**rug**).
    difficulty: 3
  - id: toeic-6-p1-06
    image: fruit-stand.png
    correct: Some [[produce|pro doose]] is on display at a stand.
    distractors:
      - A vendor is weighing some fruit on a scale.
      - A shopper is setting her basket on the ground.
      - An awning is being taken down.
    explanation: >-
      Le nom **produce** désigne les fruits et légumes, ici exposés (**on display**). Le vendeur ne pèse (**weigh**) rien, et il n’y a pas de balance.
    difficulty: 3
