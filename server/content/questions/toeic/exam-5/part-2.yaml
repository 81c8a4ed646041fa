exam: TOEIC
part: '2'
collection: toeic-5
questions:
  - id: toeic-5-p2-01
    stem: 'Who has the key to the server room?'
    correct: 'Ask the building manager.'
    distractors:
      - 'It''s on the third floor.'
      - 'Dinner is served at six.'
      - 'Yes, there''s plenty of room.'
    explanation: >-
      On te renvoie vers la personne qui sait. « On the third floor » situe la salle, sans dire qui.
    difficulty: 1
  - id: toeic-5-p2-02
    stem: 'What time does the sculpture gallery close?'
    correct: 'At half past five.'
    distractors:
      - 'It''s quite close to here.'
      - 'Marble and bronze.'
      - 'For three weeks.'
    explanation: >-
      **What time** demande une heure. « Close to » signifie près de.
    difficulty: 1
  - id: toeic-5-p2-03
    stem: 'Where should I unload these bricks?'
    correct: 'Next to the wall, please.'
    distractors:
      - 'About three hundred.'
      - 'After your coffee break.'
      - 'Yes, you should.'
    explanation: >-
      **Where** appelle un lieu. « After your coffee break » donne un moment.
    difficulty: 1
  - id: toeic-5-p2-04
    stem: 'How many trainees signed up for the course?'
    correct: 'Fourteen so far.'
    distractors:
      - 'Forty dollars each.'
      - 'At the bottom of the page.'
      - 'It''s a long train ride.'
    explanation: >-
      **How many** demande un nombre de personnes. « Forty dollars » est un prix.
    difficulty: 1
  - id: toeic-5-p2-05
    stem: 'Did the lab send the test results?'
    correct: 'They came in an hour ago.'
    distractors:
      - 'I''ll send her your regards.'
      - 'It tastes fine to me.'
      - 'A white lab coat.'
    explanation: >-
      Leur arrivée vaut un oui. « Send her your regards » ne fait que répéter le verbe.
    difficulty: 1
  - id: toeic-5-p2-06
    stem: 'Why is the greenhouse door open?'
    correct: 'It was getting too warm inside.'
    distractors:
      - 'From nine to five.'
      - 'I''d prefer the blue one.'
      - 'No, I live in an apartment.'
    explanation: >-
      La chaleur est la cause. « From nine to five » donnerait des horaires d’ouverture.
    difficulty: 1
  - id: toeic-5-p2-07
    stem: 'Can you show me how to use the label printer?'
    correct: 'Sure, give me a minute.'
    distractors:
      - 'The show starts at eight.'
      - 'I bought it used.'
      - 'In black and white.'
    explanation: >-
      **Sure** accepte la demande. « The show » est un spectacle.
    difficulty: 1
  - id: toeic-5-p2-08
    stem: 'Do you want the morning shift or the evening one?'
    correct: 'Either is fine with me.'
    distractors:
      - 'Yes, I do.'
      - 'Good evening to you, too.'
      - 'We won last time.'
    explanation: >-
      **Either** accepte les deux options. « Yes » ne répond pas à un choix.
    difficulty: 2
  - id: toeic-5-p2-09
    stem: 'The tractor''s making a strange noise.'
    correct: 'I''ll call the mechanic.'
    distractors:
      - 'We make them in Poland.'
      - 'He''s a stranger here.'
      - 'You can track it online.'
    explanation: >-
      On propose une solution à la panne. « Track » rappelle seulement **tractor**.
    difficulty: 1
  - id: toeic-5-p2-10
    stem: 'When are the solar panels being installed?'
    correct: 'Not until the roof is finished.'
    distractors:
      - 'On top of the gymnasium.'
      - 'A panel of four experts.'
      - 'For twenty years or more.'
    explanation: >-
      **Not until** signifie pas avant. « For twenty years » est une durée.
    difficulty: 2
  - id: toeic-5-p2-11
    stem: 'Aren''t you supposed to be at the safety briefing?'
    correct: 'It was moved to tomorrow.'
    distractors:
      - 'I suppose it''s safe.'
      - 'In my briefcase.'
      - 'No, she isn''t the supervisor.'
    explanation: >-
      Le report explique sa présence ici. « I suppose » détourne **supposed to**, être censé.
    difficulty: 2
  - id: toeic-5-p2-12
    stem: 'Which courier do we use for overseas parcels?'
    correct: 'There''s a list by the mail slots.'
    distractors:
      - 'She oversees the whole department.'
      - 'A career in medicine.'
      - 'Yes, we often do.'
    explanation: >-
      La liste contient la réponse. « Oversees » sonne comme **overseas**, mais signifie supervise.
    difficulty: 2
  - id: toeic-5-p2-13
    stem: 'That was a useful workshop, wasn''t it?'
    correct: 'I took pages of notes.'
    distractors:
      - 'The shop is around the corner.'
      - 'No, I walk to work.'
      - 'It will be, I hope.'
    explanation: >-
      Avoir pris des notes montre qu’on approuve. « It will be » parle du futur.
    difficulty: 2
  - id: toeic-5-p2-14
    stem: 'How was your visit to the steel plant?'
    correct: 'Very informative.'
    distractors:
      - 'By company car.'
      - 'Water it once a week.'
      - 'No, it''s made of plastic.'
    explanation: >-
      **How was** demande une impression. « By company car » indique un moyen de transport.
    difficulty: 2
  - id: toeic-5-p2-15
    stem: 'Let''s order extra bandages this month.'
    correct: 'The supply closet is already full.'
    distractors:
      - 'In alphabetical order.'
      - 'The band was excellent.'
      - 'No, it was the month before that.'
    explanation: >-
      Le placard plein est un refus indirect. « Alphabetical order » emploie un autre sens du mot.
    difficulty: 3
  - id: toeic-5-p2-16
    stem: 'Who''s going to run the laboratory when Dr. Ito leaves?'
    correct: 'The board votes on that next week.'
    distractors:
      - 'I run every morning.'
      - 'The leaves are turning brown.'
      - 'At the end of December.'
    explanation: >-
      Le vote à venir montre qu’on ne sait pas encore. Décembre répond à **when**, qui n’est pas la question.
    difficulty: 3
  - id: toeic-5-p2-17
    stem: 'Would you mind holding the ladder?'
    correct: 'Not at all.'
    distractors:
      - 'I''ve changed my mind.'
      - 'The latter, please.'
      - 'It''s held every year.'
    explanation: >-
      À **would you mind**, « not at all » signifie qu’on accepte. « Latter » ressemble seulement à **ladder**.
    difficulty: 2
  - id: toeic-5-p2-18
    stem: 'Is the prototype ready, or do you need more time?'
    correct: 'We''re just painting it now.'
    distractors:
      - 'It''s a quarter to three.'
      - 'I type quite fast.'
      - 'Yes, I''ve read it many times.'
    explanation: >-
      Il ne reste que la peinture : c’est presque prêt. On ne demande pas l’heure.
    difficulty: 3
  - id: toeic-5-p2-19
    stem: 'Where did you learn to operate a crane?'
    correct: 'At my previous job.'
    distractors:
      - 'The operation went well.'
      - 'Nearly six years ago.'
      - 'It might rain later.'
    explanation: >-
      L’ancien emploi répond à **where**. « Six years ago » répond à **when**.
    difficulty: 1
  - id: toeic-5-p2-20
    stem: 'I thought the concert tickets were sold out.'
    correct: 'A second date has been added.'
    distractors:
      - 'Yes, it''s cold out.'
      - 'She plays the cello beautifully.'
      - 'I''ll think about it.'
    explanation: >-
      La date ajoutée explique qu’il reste des places. « Cold out » imite **sold out**.
    difficulty: 3
  - id: toeic-5-p2-21
    stem: 'What''s the fastest way to the container terminal?'
    correct: 'Sofia drives there every day.'
    distractors:
      - 'It weighs two tons.'
      - 'It contains machine parts.'
      - 'Please fasten your seat belt.'
    explanation: >-
      On désigne quelqu’un qui connaît la route. « Weighs » sonne comme **way**.
    difficulty: 3
  - id: toeic-5-p2-22
    stem: 'You haven''t seen my safety glasses, have you?'
    correct: 'Are they the ones on the bench?'
    distractors:
      - 'Just a glass of water.'
      - 'Yes, that''s my favorite scene.'
      - 'I haven''t been there.'
    explanation: >-
      La question en retour signale où elles sont. **Glasses** désigne ici des lunettes.
    difficulty: 2
  - id: toeic-5-p2-23
    stem: 'How long will the network be down?'
    correct: 'An hour at most.'
    distractors:
      - 'Down the hall.'
      - 'About fifty meters.'
      - 'Since this morning.'
    explanation: >-
      La question porte sur une durée future. « Since » regarde vers le passé.
    difficulty: 2
  - id: toeic-5-p2-24
    stem: 'Shouldn''t we get a second estimate for the boiler?'
    correct: 'This one''s well under budget.'
    distractors:
      - 'It only took a second.'
      - 'Yes, the water is boiling now.'
      - 'On the first of the month.'
    explanation: >-
      Ce devis convient, donc un autre est inutile. **Second** signifie ici deuxième, pas seconde.
    difficulty: 3
  - id: toeic-5-p2-25
    stem: 'The regional director is touring the plant today.'
    correct: 'Then we''d better tidy up.'
    distractors:
      - 'I enjoyed the tour of Italy.'
      - 'It''s a direct flight.'
      - 'No, in the other region.'
    explanation: >-
      On réagit à l’annonce en rangeant. Le voyage en Italie ne reprend que le mot **tour**.
    difficulty: 2
