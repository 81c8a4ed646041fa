exam: TOEIC
part: '2'
collection: toeic-6
questions:
  - id: toeic-6-p2-01
    stem: 'When does the next factory tour begin?'
    correct: 'In fifteen minutes.'
    distractors:
      - 'In the main lobby.'
      - 'It was very satisfactory.'
      - 'With a short video.'
    explanation: >-
      **When** demande un moment. « In the main lobby » commence pareil, mais donne un lieu.
    difficulty: 1
  - id: toeic-6-p2-02
    stem: 'Who ordered these seedlings?'
    correct: 'I believe Martin did.'
    distractors:
      - 'They need more sunlight.'
      - 'From a nursery in Kent.'
      - 'The ceiling is too low.'
    explanation: >-
      **Who** demande l’auteur de la commande. La pépinière en indique l’origine.
    difficulty: 1
  - id: toeic-6-p2-03
    stem: 'Where can I recharge my laptop?'
    correct: 'There''s an outlet under the desk.'
    distractors:
      - 'There''s no extra charge for delivery.'
      - 'For about two hours.'
      - 'Yes, it''s a new one.'
    explanation: >-
      **Outlet** désigne une prise. **Charge** signifie des frais dans le piège.
    difficulty: 1
  - id: toeic-6-p2-04
    stem: 'What kind of fuel does this truck use?'
    correct: 'Diesel, I think.'
    distractors:
      - 'That''s very kind of you.'
      - 'It''s almost full.'
      - 'Twice a week.'
    explanation: >-
      **What kind** demande un type. « Kind of you » veut dire gentil.
    difficulty: 1
  - id: toeic-6-p2-05
    stem: 'Are you attending the nursing conference?'
    correct: 'Yes, I''ve booked my flight.'
    distractors:
      - 'It tends to be.'
      - 'The nurse will see you now.'
      - 'It''s a good reference book.'
    explanation: >-
      Le vol réservé confirme la participation. « The nurse » ne fait que rappeler **nursing**.
    difficulty: 1
  - id: toeic-6-p2-06
    stem: 'Why was the outdoor concert moved?'
    correct: 'Haven''t you seen the forecast?'
    distractors:
      - 'To the town hall.'
      - 'Yes, it was a very moving performance.'
      - 'Close the door, please.'
    explanation: >-
      La question en retour désigne la météo comme cause. « To the town hall » répond à **where**.
    difficulty: 3
  - id: toeic-6-p2-07
    stem: 'How do you turn on the ventilation?'
    correct: 'Press the green switch.'
    distractors:
      - 'It''s your turn.'
      - 'Turn left at the corner.'
      - 'Every morning at seven.'
    explanation: >-
      **How** demande la manière. « Every morning » donne une fréquence.
    difficulty: 1
  - id: toeic-6-p2-08
    stem: 'Could I borrow your tape measure?'
    correct: 'It''s in my top drawer.'
    distractors:
      - 'Yes, it was a pleasure.'
      - 'The meeting wasn''t taped.'
      - 'Three meters by four.'
    explanation: >-
      Dire où il est revient à le prêter. Les dimensions répondraient à une autre question.
    difficulty: 2
  - id: toeic-6-p2-09
    stem: 'Is the training online or in person?'
    correct: 'You can choose.'
    distractors:
      - 'He''s a nice person.'
      - 'Yes, it is.'
      - 'It''s been raining all day.'
    explanation: >-
      Les deux formules sont possibles. « Yes » ne répond pas à l’alternative.
    difficulty: 2
  - id: toeic-6-p2-10
    stem: 'We''re running low on printer ink.'
    correct: 'I ordered some this morning.'
    distractors:
      - 'I run in the park.'
      - 'Could you speak a little lower?'
      - 'It''s a pink one.'
    explanation: >-
      **Run low on** signifie être à court de. Le verbe n’a ici aucun rapport avec la course.
    difficulty: 2
  - id: toeic-6-p2-11
    stem: 'The inspector''s coming on Monday, isn''t she?'
    correct: 'That''s what the letter said.'
    distractors:
      - 'No, I came by bus.'
      - 'I respect her, too.'
      - 'It was a busy Monday for all of us.'
    explanation: >-
      La lettre confirme la date. « I came » change de personne et de temps.
    difficulty: 2
  - id: toeic-6-p2-12
    stem: 'Which entrance should the caterers use?'
    correct: 'The one behind the kitchen.'
    distractors:
      - 'Sandwiches and salads.'
      - 'The entrance fee is ten dollars.'
      - 'Yes, they should.'
    explanation: >-
      **The one** désigne une entrée. « Entrance fee » est un droit d’entrée.
    difficulty: 1
  - id: toeic-6-p2-13
    stem: 'Didn''t we just replace this pump?'
    correct: 'That was the other one.'
    distractors:
      - 'It''s a lovely place.'
      - 'Yes, I''ll jump at the chance.'
      - 'Just a little, thanks.'
    explanation: >-
      On corrige une confusion entre deux pompes. « Place » imite la fin de **replace**.
    difficulty: 3
  - id: toeic-6-p2-14
    stem: 'How far is the warehouse from the airport?'
    correct: 'A ten-minute drive.'
    distractors:
      - 'So far, so good.'
      - 'I wear it at work.'
      - 'Every half hour.'
    explanation: >-
      Un temps de trajet peut exprimer une distance. « Every half hour » est une fréquence.
    difficulty: 2
  - id: toeic-6-p2-15
    stem: 'Would you like me to proofread your proposal?'
    correct: 'I''ve already submitted it.'
    distractors:
      - 'Yes, it''s waterproof.'
      - 'I prefer the red one.'
      - 'He proposed a toast at dinner.'
    explanation: >-
      Le document est parti : l’offre arrive trop tard. « Waterproof » ne partage qu’un son.
    difficulty: 2
  - id: toeic-6-p2-16
    stem: 'Who''s in charge of the night crew this week?'
    correct: 'The schedule''s on the wall.'
    distractors:
      - 'It''s fully charged.'
      - 'A box of screws.'
      - 'From ten at night until six.'
    explanation: >-
      Le planning donne le nom du responsable. Les horaires ne disent pas qui.
    difficulty: 2
  - id: toeic-6-p2-17
    stem: 'This year''s grape harvest is our biggest ever.'
    correct: 'We may need more barrels.'
    distractors:
      - 'No, I never have.'
      - 'The gray vest is mine.'
      - 'Sometime next year.'
    explanation: >-
      Une grosse récolte demande plus de fûts. « Never » fait seulement écho à **ever**.
    difficulty: 3
  - id: toeic-6-p2-18
    stem: 'When will the software update be released?'
    correct: 'We''re still fixing a few bugs.'
    distractors:
      - 'A two-year lease.'
      - 'On the company''s Web site.'
      - 'It''s softer than I expected.'
    explanation: >-
      Les corrections en cours expliquent l’absence de date. Le site répond à **where**.
    difficulty: 3
  - id: toeic-6-p2-19
    stem: 'How about putting the sculpture by the window?'
    correct: 'The light is better there.'
    distractors:
      - 'About two meters tall.'
      - 'By a Brazilian artist.'
      - 'I put it off until Friday.'
    explanation: >-
      **How about** introduit une suggestion, ici approuvée. « By a Brazilian artist » donne l’auteur.
    difficulty: 2
  - id: toeic-6-p2-20
    stem: 'Do you know why the gate is closed?'
    correct: 'They''re repaving the driveway.'
    distractors:
      - 'Gate twelve, I believe.'
      - 'No, I don''t know him.'
      - 'I''ll change my clothes.'
    explanation: >-
      La vraie question est **why**. « I don’t know him » parle d’une personne.
    difficulty: 2
  - id: toeic-6-p2-21
    stem: 'Should I send the blueprints today or wait for your changes?'
    correct: 'I only have one small correction.'
    distractors:
      - 'Yes, you certainly should.'
      - 'The waiter brought the change.'
      - 'I like blue better.'
    explanation: >-
      Une seule retouche : cela vaut la peine d’attendre un instant. « Yes » ne choisit rien.
    difficulty: 3
  - id: toeic-6-p2-22
    stem: 'What did the doctor say about your wrist?'
    correct: 'I''m seeing her tomorrow.'
    distractors:
      - 'It''s on the list.'
      - 'About twenty minutes.'
      - 'Yes, she said so.'
    explanation: >-
      Le rendez-vous n’a pas encore eu lieu. « Yes » ne répond pas à **what**.
    difficulty: 3
  - id: toeic-6-p2-23
    stem: 'Don''t forget to lock the tool shed.'
    correct: 'Isn''t Paulo still using it?'
    distractors:
      - 'I forgot her name.'
      - 'It''s two blocks away.'
      - 'Thanks, I got it on sale last week.'
    explanation: >-
      On objecte qu’un collègue s’en sert encore. « Forgot » répète le verbe hors contexte.
    difficulty: 2
  - id: toeic-6-p2-24
    stem: 'Have the new uniforms arrived yet?'
    correct: 'Check with the mail room.'
    distractors:
      - 'Please fill out this form.'
      - 'I arrived at eight.'
      - 'Medium, please.'
    explanation: >-
      Le service courrier saura répondre. « I arrived » change de sujet.
    difficulty: 2
  - id: toeic-6-p2-25
    stem: 'You''re taking the electrician''s exam next month, right?'
    correct: 'No, I passed it in May.'
    distractors:
      - 'On the left, actually.'
      - 'For example, this one.'
      - 'The electricity bill is due.'
    explanation: >-
      On corrige : l’examen est déjà réussi. **Right** demande confirmation et n’indique pas la droite.
    difficulty: 2
