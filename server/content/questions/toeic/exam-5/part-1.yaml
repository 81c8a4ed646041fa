exam: TOEIC
part: '1'
collection: toeic-5
questions:
  - id: toeic-5-p1-01
    image: using-microscope.png
    correct: She's looking into a microscope.
    distractors:
      - She's speaking into a microphone.
      - She's pouring liquid into a tube.
      - She's hanging up a lab coat.
    explanation: >-
      Elle est penchée sur un microscope. **Microphone** commence de la même façon : écoute le mot jusqu’au bout.
    difficulty: 1
  - id: toeic-5-p1-02
    image: hanging-picture.png
    correct: He's adjusting a frame on the wall.
    distractors:
      - He's taking a picture of a plant.
      - He's swinging a hammer.
      - He's opening the doors of a cabinet.
    explanation: >-
      Il tient un cadre (**frame**) contre le mur. **Take a picture** veut dire « prendre une photo », et le marteau est posé sur le meuble.
    difficulty: 2
  - id: toeic-5-p1-03
    image: walking-in-rain.png
    correct: She's holding an umbrella.
    distractors:
      - She's folding an umbrella.
      - She's entering a building.
      - She's running to catch a train.
    explanation: >-
      Elle tient (**holding**) un parapluie ouvert. **Folding**, « replier », ne s’en distingue que par le premier son.
    difficulty: 1
  - id: toeic-5-p1-04
    image: playing-guitar.png
    correct: A musician is performing outdoors.
    distractors:
      - A man is putting an instrument in its case.
      - Some people are seated in a concert hall.
      - Some spectators are clapping their hands.
    explanation: >-
      Le guitariste joue (**performing**) en plein air. Deux spectateurs l’écoutent, mais les bras le long du corps : ils n’applaudissent pas (**clap**).
    difficulty: 2
  - id: toeic-5-p1-05
    image: parked-cars.png
    correct: Some vehicles are in a row in front of buildings.
    distractors:
      - Some pedestrians are crossing at an intersection.
      - A car is being towed down the street.
      - Some trees have been planted between the lampposts.
    explanation: >-
      **Vehicles** reprend « voitures » et **in a row** signifie « en file ». Il y a des réverbères (**lampposts**), mais aucun arbre entre eux.
    difficulty: 2
  - id: toeic-5-p1-06
    image: handing-cup.png
    correct: A beverage is being handed to a customer.
    distractors:
      - A counter is being wiped with a cloth.
      - A customer is writing on a menu board.
      - Some coffee has been spilled on the floor.
    explanation: >-
      L’employé tend une boisson (**beverage**) à la cliente : **hand** est ici un verbe. Le comptoir est visible, mais personne ne l’essuie (**wipe**).
    difficulty: 3
