exam: TOEIC
part: '2'
collection: toeic-4
questions:
  - id: toeic-4-p2-01
    stem: 'Where are the spare safety helmets kept?'
    correct: 'In the cabinet by the gate.'
    distractors:
      - 'Yes, it''s perfectly safe.'
      - 'Since last Tuesday.'
      - 'I kept the receipt.'
    explanation: >-
      **Where** demande un lieu. « Since last Tuesday » donne un repère de temps.
    difficulty: 1
  - id: toeic-4-p2-02
    stem: 'When will the cement be delivered?'
    correct: 'Early tomorrow.'
    distractors:
      - 'At the north entrance.'
      - 'About forty bags.'
      - 'By a local supplier.'
    explanation: >-
      **When** appelle un moment. « At the north entrance » dit où, pas quand.
    difficulty: 1
  - id: toeic-4-p2-03
    stem: 'Who''s leading the first-aid course?'
    correct: 'A nurse from the clinic.'
    distractors:
      - 'Of course you can.'
      - 'It leads outside.'
      - 'On the first floor.'
    explanation: >-
      **Who** demande une personne. « Leads » reprend le verbe dans un autre sens.
    difficulty: 1
  - id: toeic-4-p2-04
    stem: 'How often is the elevator inspected?'
    correct: 'Twice a year.'
    distractors:
      - 'For about an hour.'
      - 'Up to the sixth floor.'
      - 'I expected it to be.'
    explanation: >-
      **How often** porte sur la fréquence. « For about an hour » est une durée.
    difficulty: 1
  - id: toeic-4-p2-05
    stem: 'Would you like a map of the museum?'
    correct: 'Thanks, I already have one.'
    distractors:
      - 'Yes, I liked it very much.'
      - 'It opened ten years ago.'
      - 'She''s a well-known landscape painter.'
    explanation: >-
      On décline ici une offre. « I liked it » confond **would you like** et le verbe aimer.
    difficulty: 1
  - id: toeic-4-p2-06
    stem: 'Why has the assembly line stopped?'
    correct: 'A belt needs replacing.'
    distractors:
      - 'At the next bus stop.'
      - 'Please wait in line over there.'
      - 'Yes, it has.'
    explanation: >-
      La courroie à changer donne la cause, même sans **because**. On ne répond pas à **why** par yes.
    difficulty: 2
  - id: toeic-4-p2-07
    stem: 'Should we ship the samples by air or by sea?'
    correct: 'The client needs them tomorrow.'
    distractors:
      - 'Yes, I think we should.'
      - 'I can''t see them from here.'
      - 'It''s a fairly simple design to make.'
    explanation: >-
      L’urgence implique l’avion. « Yes » ne tranche pas entre deux options.
    difficulty: 3
  - id: toeic-4-p2-08
    stem: 'You''ve backed up the database, haven''t you?'
    correct: 'Yes, just before lunch.'
    distractors:
      - 'He''ll be back on Monday.'
      - 'It''s based in Toronto.'
      - 'No, my back feels fine.'
    explanation: >-
      **Back up** signifie sauvegarder. « Be back » veut dire être de retour.
    difficulty: 2
  - id: toeic-4-p2-09
    stem: 'Which field are we planting first?'
    correct: 'The one by the river.'
    distractors:
      - 'At the power plant.'
      - 'Mostly corn and soybeans.'
      - 'I filled it yesterday.'
    explanation: >-
      **The one** remplace « field ». Le maïs dit ce qu’on plante, pas dans quel champ.
    difficulty: 1
  - id: toeic-4-p2-10
    stem: 'This scanner keeps losing its connection.'
    correct: 'Try restarting it.'
    distractors:
      - 'I have a connecting flight.'
      - 'You can keep the change.'
      - 'No, our team won.'
    explanation: >-
      Un problème appelle un conseil. « Connecting flight » désigne une correspondance.
    difficulty: 2
  - id: toeic-4-p2-11
    stem: 'Can you help me move the workbench on Saturday?'
    correct: 'I''ll be out of town.'
    distractors:
      - 'It was a great movie.'
      - 'A bench in the park.'
      - 'Yes, I enjoyed it.'
    explanation: >-
      L’absence est un refus indirect d’aider. « Movie » ressemble seulement à **move**.
    difficulty: 2
  - id: toeic-4-p2-12
    stem: 'How much did the roof repairs cost?'
    correct: 'The invoice hasn''t come yet.'
    distractors:
      - 'Three pairs, please.'
      - 'Nearly two weeks.'
      - 'Because it was leaking.'
    explanation: >-
      Sans facture, le prix reste inconnu. « Two weeks » répondrait à **how long**.
    difficulty: 2
  - id: toeic-4-p2-13
    stem: 'Isn''t Doctor Rao seeing patients today?'
    correct: 'Only in the afternoon.'
    distractors:
      - 'Thanks for your patience.'
      - 'I''ve seen that one already.'
      - 'A new prescription.'
    explanation: >-
      La réponse confirme avec une restriction. **Patience** et **patients** se prononcent presque pareil.
    difficulty: 2
  - id: toeic-4-p2-14
    stem: 'What''s the password for the training portal?'
    correct: 'Check your welcome e-mail.'
    distractors:
      - 'The train leaves from platform two.'
      - 'Yes, I passed the test.'
      - 'About two hundred words.'
    explanation: >-
      On t’indique où trouver l’information. « Passed » n’est qu’un écho de **password**.
    difficulty: 2
  - id: toeic-4-p2-15
    stem: 'Why don''t we rent a second forklift?'
    correct: 'That would speed things up.'
    distractors:
      - 'Because he was running late today.'
      - 'On the second shelf.'
      - 'No, I didn''t lift it.'
    explanation: >-
      **Why don’t we** est une suggestion, ici approuvée. Elle n’appelle pas de cause.
    difficulty: 2
  - id: toeic-4-p2-16
    stem: 'Do you know where the keynote speaker is?'
    correct: 'Her taxi just pulled up.'
    distractors:
      - 'The keys are in my desk drawer.'
      - 'I''ll turn the volume down.'
      - 'About solar energy.'
    explanation: >-
      Le taxi montre qu’elle arrive. **Speaker** désigne ici l’oratrice, pas un haut-parleur.
    difficulty: 2
  - id: toeic-4-p2-17
    stem: 'The new batteries last much longer.'
    correct: 'They should, at that price.'
    distractors:
      - 'No, he was the last to arrive.'
      - 'About six inches wide.'
      - 'I don''t work there any longer.'
    explanation: >-
      On commente leur qualité au vu du prix. **Last** est ici le verbe durer, pas « dernier ».
    difficulty: 3
  - id: toeic-4-p2-18
    stem: 'Has the building permit been approved?'
    correct: 'We only applied yesterday.'
    distractors:
      - 'Yes, it''s a very tall building.'
      - 'Your writing has improved.'
      - 'Parking is free.'
    explanation: >-
      La demande date d’hier : c’est donc trop tôt. « Yes » est suivi d’un propos hors sujet.
    difficulty: 3
  - id: toeic-4-p2-19
    stem: 'Whose toolbox is this?'
    correct: 'Marco was working here earlier.'
    distractors:
      - 'It''s too heavy for that shelf.'
      - 'A hammer and some nails.'
      - 'At the box office.'
    explanation: >-
      La réponse suggère le propriétaire. Le marteau et les clous décrivent le contenu.
    difficulty: 2
  - id: toeic-4-p2-20
    stem: 'Will you present the results, or shall I?'
    correct: 'You know the data better.'
    distractors:
      - 'What a thoughtful present!'
      - 'Yes, we shall.'
      - 'It resulted in a short delay.'
    explanation: >-
      C’est une façon de dire « fais-le, toi ». « Yes » ne choisit personne.
    difficulty: 3
  - id: toeic-4-p2-21
    stem: 'How do I get to the loading dock?'
    correct: 'Follow the yellow line.'
    distractors:
      - 'It''s still downloading.'
      - 'At five o''clock.'
      - 'I got it from a coworker.'
    explanation: >-
      On demande un itinéraire. « Downloading » ne fait que rappeler **loading**.
    difficulty: 1
  - id: toeic-4-p2-22
    stem: 'We have enough chairs for the ceremony, don''t we?'
    correct: 'Twenty more guests just registered.'
    distractors:
      - 'She chairs the committee.'
      - 'Yes, it was very moving.'
      - 'They share an office.'
    explanation: >-
      Ces nouveaux inscrits laissent entendre qu’il en manquera. « It was » parle à tort du passé.
    difficulty: 3
  - id: toeic-4-p2-23
    stem: 'Please sign for these packages.'
    correct: 'Do you have a pen?'
    distractors:
      - 'The sign is above the door.'
      - 'I packed last night.'
      - 'Four of them were.'
    explanation: >-
      Demander un stylo revient à accepter. **Sign** est ici un verbe, pas un panneau.
    difficulty: 1
  - id: toeic-4-p2-24
    stem: 'When does the warranty on the generator expire?'
    correct: 'Why, is something wrong with it?'
    distractors:
      - 'Generally, yes.'
      - 'In the basement, next to the boiler.'
      - 'He retired in June.'
    explanation: >-
      La question en retour est naturelle. « In June » est bien une date, mais celle d’une retraite.
    difficulty: 3
  - id: toeic-4-p2-25
    stem: 'I can''t find the inspection report.'
    correct: 'Lena took it to her meeting.'
    distractors:
      - 'I found it quite interesting, too.'
      - 'She''s a reporter.'
      - 'That''s a heavy fine.'
    explanation: >-
      On explique où est le rapport. « Found it interesting » emploie **find** pour une opinion.
    difficulty: 2
