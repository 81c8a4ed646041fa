exam: TOEIC
part: '3'
collection: toeic-5
groups:
  - id: toeic-5-p3-01
    script: |
      M: Hi, I'm calling from Redfern Orchards. We ordered five thousand cardboard boxes from you, and they arrived this morning, but our telephone number is printed incorrectly on the side.
      W: Oh, I'm very sorry. Let me pull up your file. Yes, I see that we reversed two digits. We can reprint them, but it would take ten days.
      M: That's too long. We start shipping apples on Monday.
      W: In that case, I could send you stickers with the correct number by tomorrow, and take twenty percent off your bill.
      M: That might work. Let me check with my business partner, and I'll call you back within the hour.
    questions:
      - stem: 'What problem does the man report?'
        correct: 'A printing error'
        distractors:
          - 'A late delivery'
          - 'Some damaged fruit'
          - 'An incorrect quantity'
        explanation: >-
          Le numéro imprimé est faux. Les cartons sont bien arrivés ce matin.
        difficulty: 1
      - stem: 'What does the woman offer?'
        correct: 'A reduction in the price'
        distractors:
          - 'A full refund'
          - 'Larger boxes'
          - 'Free storage'
        explanation: >-
          Elle retire 20 % de la facture. Ce n’est pas un remboursement intégral.
        difficulty: 2
      - stem: 'What will the man do next?'
        correct: 'Consult a colleague'
        distractors:
          - 'Return a shipment'
          - 'Change his phone number'
          - 'Pick up some stickers'
        explanation: >-
          Il va en parler à son associé. Les autocollants lui seraient envoyés.
        difficulty: 1
  - id: toeic-5-p3-02
    script: |
      W: Doctor Feld, do you have a moment? The patient survey results are in. People are happy with their care, but many say it's hard to find their way around the hospital.
      M: I can believe that. Someone asks me for directions nearly every day, especially since the new wing opened.
      W: I was thinking we could paint colored lines on the floor, leading to each department. It would cost much less than electronic signs.
      M: They did that at the hospital where I trained, and it worked well. Why don't you propose it at Thursday's board meeting? I'll add it to the agenda for you.
    questions:
      - stem: 'What have patients complained about?'
        correct: 'Getting lost in the building'
        distractors:
          - 'Waiting too long for care'
          - 'Paying for parking'
          - 'Noise from the new wing'
        explanation: >-
          **Hard to find their way** signifie qu’ils se perdent. Les soins les satisfont.
        difficulty: 2
      - stem: 'What advantage of her idea does the woman mention?'
        correct: 'It is inexpensive.'
        distractors:
          - 'It is quick to carry out.'
          - 'It was suggested by patients.'
          - 'It uses new technology.'
        explanation: >-
          Les lignes coûtent moins que des panneaux électroniques. Elle ne parle pas de délai.
        difficulty: 2
      - stem: 'What does the man say he will do?'
        correct: 'Update an agenda'
        distractors:
          - 'Call a former employer'
          - 'Present a proposal'
          - 'Conduct another survey'
        explanation: >-
          Il ajoute le sujet à l’ordre du jour. C’est elle qui le présentera.
        difficulty: 2
  - id: toeic-5-p3-03
    intro: conversation with three speakers
    script: |
      M: Welcome to Altura Wind, Ms. Chen. I'm Robert, head of maintenance, and this is Samir, who leads our offshore team.
      W: It's nice to meet you both.
      M2: Your application says you spent five years repairing aircraft engines. Why the change?
      W: I enjoy the work, but I'd like to be outdoors more. And I do a lot of rock climbing, so heights don't bother me.
      M2: That certainly helps. You should know that our technicians live on a ship for two weeks at a time.
      W: Yes, I read that, and it's not a problem.
      M: Excellent. Now we'd like to see how you work. Let's go to the workshop, where we've set up a faulty gearbox.
    questions:
      - stem: 'What is taking place?'
        correct: 'A job interview'
        distractors:
          - 'A sales presentation'
          - 'A safety inspection'
          - 'A retirement party'
        explanation: >-
          **Your application** indique une candidature. L’atelier sert à tester la candidate, pas à une inspection.
        difficulty: 1
      - stem: 'What does Samir point out about the work?'
        correct: 'It involves time away from home.'
        distractors:
          - 'It requires a pilot''s license.'
          - 'It is mostly done indoors.'
          - 'It is available only in summer.'
        explanation: >-
          Les techniciens vivent deux semaines en mer. L’aviation appartient au passé de la candidate.
        difficulty: 2
      - stem: 'What will the woman most likely do next?'
        correct: 'Demonstrate her skills'
        distractors:
          - 'Board a ship'
          - 'Sign an employment contract'
          - 'Climb a tower'
        explanation: >-
          Elle va travailler sur une boîte de vitesses défectueuse. Aucun contrat n’est encore proposé.
        difficulty: 2
  - id: toeic-5-p3-04
    script: |
      W: Marcus, the caterer for Friday's product launch needs a final head count. Are we still at a hundred and fifty?
      M: It's closer to two hundred now. A technology magazine mentioned the event yesterday, and people have been registering ever since.
      W: That's great, but we booked the Garden Room.
      M: I've already spoken to the venue. They can open up the terrace next to it, and the forecast is good.
      W: Perfect. I'll give the caterer the new figure. Will we have enough of the sample headphones for everyone to try?
      M: Probably not. I'll stop by the factory tomorrow and pick up another case.
    questions:
      - stem: 'Why have registrations increased?'
        correct: 'The event received publicity.'
        distractors:
          - 'The ticket price has been lowered.'
          - 'A celebrity will attend.'
          - 'The date was changed.'
        explanation: >-
          Un magazine en a parlé. Aucun tarif n’est mentionné.
        difficulty: 2
      - stem: 'Why does the woman say, "we booked the Garden Room"?'
        correct: 'To express concern about space'
        distractors:
          - 'To confirm that a task is complete'
          - 'To give directions'
          - 'To recommend a venue'
        explanation: >-
          Avec deux cents inscrits, la salle risque d’être petite, d’où la terrasse. Elle ne fait pas un simple point.
        difficulty: 3
      - stem: 'What will the man do tomorrow?'
        correct: 'Collect more products'
        distractors:
          - 'Call the caterer'
          - 'Speak to a journalist'
          - 'Decorate the terrace'
        explanation: >-
          Il ira chercher d’autres casques. La femme se charge du traiteur.
        difficulty: 1
  - id: toeic-5-p3-05
    script: |
      M: Excuse me, I'm here to pick up a load of lumber for Castell Homes. The guard sent me to this window.
      W: Let me see. Your order's ready, but your pickup time isn't until eleven. All of our loading bays are occupied at the moment.
      M: I know, I'm sorry. My first delivery of the day was canceled, so I came straight here.
      W: Well, bay three should be free in about twenty minutes. There's a drivers' lounge behind this office, with coffee. Just move your truck to the side lot first, because it's blocking the scale.
      M: Will do. Should I come back here?
      W: No, I'll send you a text.
    questions:
      - stem: 'Why did the man arrive early?'
        correct: 'Another job was canceled.'
        distractors:
          - 'Traffic was lighter than usual.'
          - 'He misread a schedule.'
          - 'A guard telephoned him.'
        explanation: >-
          Sa première livraison a été annulée. **I know** montre qu’il connaissait l’horaire.
        difficulty: 2
      - stem: 'What is the man asked to do?'
        correct: 'Park somewhere else'
        distractors:
          - 'Weigh his load'
          - 'Show some identification'
          - 'Go directly to bay three'
        explanation: >-
          Il doit déplacer son camion. La balance est citée parce qu’il la bloque.
        difficulty: 2
      - stem: 'How will the man be notified?'
        correct: 'By text message'
        distractors:
          - 'By loudspeaker'
          - 'By a guard'
          - 'By e-mail'
        explanation: >-
          Elle dit **I’ll send you a text**. Le gardien l’a seulement orienté à l’arrivée.
        difficulty: 1
  - id: toeic-5-p3-06
    script: |
      W: Hello. I teach at Oakdale Primary School, and I'd like to bring my class to the aquarium next month. We're studying ocean habitats.
      M: Wonderful. For schools, we offer a guided visit that includes feeding the rays. It's six dollars per child, and accompanying adults get in free.
      W: That's reasonable. One of my students uses a wheelchair. Will that be a problem?
      M: Not at all. We added ramps to every exhibit last year. Which day were you thinking of?
      W: I'm not sure yet. It depends on when the school bus is available.
      M: Well, mornings fill up quickly, so let me know as soon as you can.
    questions:
      - stem: 'Who is the woman?'
        correct: 'A teacher'
        distractors:
          - 'A tour guide'
          - 'A marine scientist'
          - 'A bus driver'
        explanation: >-
          Elle dit **I teach**. L’océan est le thème étudié par sa classe.
        difficulty: 1
      - stem: 'What did the aquarium do last year?'
        correct: 'It improved accessibility.'
        distractors:
          - 'It raised its admission prices.'
          - 'It opened an exhibit of rays.'
          - 'It extended its hours.'
        explanation: >-
          Des rampes ont été ajoutées. Les raies sont citées sans date.
        difficulty: 2
      - stem: 'Why is the woman unable to choose a date?'
        correct: 'She must check on transportation.'
        distractors:
          - 'She needs permission from parents.'
          - 'She is waiting for funding.'
          - 'All mornings are booked.'
        explanation: >-
          Tout dépend du bus scolaire. Les matinées partent vite, mais ne sont pas complètes.
        difficulty: 2
  - id: toeic-5-p3-07
    script: |
      M: Yolanda, I've been going over the figures for the furniture line. We're throwing away almost fifteen percent of the wood we buy.
      W: That's mostly the pieces left over after we cut the tabletops. They're too small for chairs or shelves.
      M: It's good oak, though, and we actually pay to have it taken away. Couldn't we make something out of it, like cutting boards?
      W: We could, but we've never sold kitchen items. I'd want to know that there's a market before we buy any tools.
      M: What if we make fifty by hand and put them in the factory showroom?
      W: All right. Let's see how they sell over the holidays.
    questions:
      - stem: 'What are the speakers mainly discussing?'
        correct: 'Making use of waste material'
        distractors:
          - 'Finding a new wood supplier'
          - 'Redesigning a table'
          - 'Renovating a kitchen'
        explanation: >-
          Ils veulent valoriser les chutes de chêne. Le fournisseur n’est pas en cause.
        difficulty: 2
      - stem: 'Why is the woman hesitant?'
        correct: 'Demand is uncertain.'
        distractors:
          - 'The wood is of poor quality.'
          - 'The staff are too busy.'
          - 'The showroom is too small.'
        explanation: >-
          Elle veut savoir s’il existe un marché. Le bois, lui, est de bonne qualité.
        difficulty: 2
      - stem: 'What do the speakers agree to do?'
        correct: 'Test a small batch'
        distractors:
          - 'Purchase some tools'
          - 'Close for the holidays'
          - 'Lower furniture prices'
        explanation: >-
          Ils fabriqueront cinquante planches pour voir. L’achat d’outils attendra.
        difficulty: 2
  - id: toeic-5-p3-08
    intro: conversation with three speakers
    script: |
      W: Hi, Andre. Hi, Paul. Did either of you get an e-mail this morning asking you to confirm your payroll password?
      M: I did. The sender's address looked odd, so I deleted it.
      M2: Oh, no. I clicked on the link. I didn't type anything, though.
      W: Don't worry, Paul. It was a test sent by my team in computer security. About a quarter of the staff clicked on it.
      M: That many? What happens now?
      W: We're going to run short lunchtime classes on spotting fake messages. And Andre, next time, please forward it to us instead of deleting it. That way we can warn everyone.
      M2: Well, put me down for the first class.
    questions:
      - stem: 'What does the woman say about the e-mail?'
        correct: 'It was part of an exercise.'
        distractors:
          - 'It came from the payroll office.'
          - 'It contained a virus.'
          - 'It was sent by accident.'
        explanation: >-
          Son équipe l’a envoyé comme test. Il faisait seulement semblant de concerner la paie.
        difficulty: 2
      - stem: 'What is Andre asked to do in the future?'
        correct: 'Report suspicious messages'
        distractors:
          - 'Change his password more often'
          - 'Delete e-mails promptly'
          - 'Teach a class'
        explanation: >-
          Il devra transférer le message à la sécurité. Le supprimer est ce qu’il a fait à tort.
        difficulty: 2
      - stem: 'What does Paul want to do?'
        correct: 'Attend a training session'
        distractors:
          - 'Join the woman''s team'
          - 'Take a longer lunch'
          - 'Replace his computer'
        explanation: >-
          **Put me down for** signifie « inscris-moi ». Il ne demande pas à changer d’équipe.
        difficulty: 2
  - id: toeic-5-p3-09
    script: |
      M: Helen, the architect just sent the revised drawings for the sports center. The city wants the swimming pool to have eight lanes instead of six.
      W: Now? We start digging on Wednesday.
      M: I know. They're hoping to host regional competitions, and they've agreed to cover the extra cost.
      W: Well, a wider pool means moving the drainage pipes, and I'll have to recalculate how much steel we need. I'd say it adds three weeks.
      M: I expected something like that. Could you put it in writing? I'd like the city to accept the new completion date before we go any further.
      W: You'll have it by the end of the day.
    questions:
      - stem: 'Why does the city want a change?'
        correct: 'To hold sporting events'
        distractors:
          - 'To reduce building costs'
          - 'To meet a safety standard'
          - 'To save water'
        explanation: >-
          Elle espère accueillir des compétitions. Le coût va augmenter, pas baisser.
        difficulty: 2
      - stem: 'What does the woman imply when she says, "We start digging on Wednesday"?'
        correct: 'A request has come very late.'
        distractors:
          - 'A project is ahead of schedule.'
          - 'She needs to rent a machine.'
          - 'She cannot attend a meeting.'
        explanation: >-
          Son **Now?** montre que la modification tombe mal. Elle n’annonce pas une avance.
        difficulty: 3
      - stem: 'What does the man ask the woman to provide?'
        correct: 'A written estimate of a delay'
        distractors:
          - 'A new set of drawings'
          - 'A list of steel suppliers'
          - 'A competition schedule'
        explanation: >-
          **Put it in writing** vise les trois semaines de plus. Les plans viennent de l’architecte.
        difficulty: 2
  - id: toeic-5-p3-10
    script: |
      W: Good afternoon. I'm calling about my electricity bill. It's three times higher than usual, and I was abroad for most of the month.
      M: Let me take a look. Ah, our technician couldn't get into your yard to read the meter, so the amount was estimated from last winter's usage.
      W: That explains it. I locked the gate before I left.
      M: If you send us a photograph of the meter today, we'll issue a corrected bill. You might also consider a smart meter, which sends us readings automatically. Installation is free.
      W: I'd like that, but I rent the house. I'll have to ask the owner first.
    questions:
      - stem: 'Why is the woman calling?'
        correct: 'To question a charge'
        distractors:
          - 'To report a power cut'
          - 'To close an account'
          - 'To give a new address'
        explanation: >-
          Sa facture a triplé. Aucune coupure n’est signalée.
        difficulty: 1
      - stem: 'Why was the technician unable to read the meter?'
        correct: 'A gate was locked.'
        distractors:
          - 'The meter was broken.'
          - 'The weather was bad.'
          - 'He had the wrong address.'
        explanation: >-
          Elle avait fermé le portail à clé. Le compteur fonctionne.
        difficulty: 1
      - stem: 'What does the woman say she must do?'
        correct: 'Get her landlord''s permission'
        distractors:
          - 'Pay an installation fee'
          - 'Buy a camera'
          - 'Postpone a trip abroad'
        explanation: >-
          Locataire, elle doit demander au propriétaire. L’installation est gratuite.
        difficulty: 2
  - id: toeic-5-p3-11
    passage: |
      | Field | Crop |
      | --- | --- |
      | North | Barley |
      | South | Potatoes |
      | East | Sunflowers |
      | West | Onions |
    script: |
      M: I've just downloaded the pictures from this morning's drone flight. Most of the farm looks healthy, but there's a large dry patch in the middle of the potatoes.
      W: That's strange. We watered there on Sunday. One of the sprinklers must be blocked.
      M: I'd go and look, but I'm meeting the buyer from the restaurant chain at ten. He's interested in our onions.
      W: That's more important. I'll drive out there myself. You know, I wasn't sure that drone was worth the money, but it would've taken us weeks to notice this.
      M: I told you it would pay for itself.
    questions:
      - stem: 'Look at the graphic. Which field has a problem?'
        correct: 'South'
        distractors:
          - 'North'
          - 'East'
          - 'West'
        explanation: >-
          La zone sèche touche les pommes de terre. Les oignons du champ ouest intéressent un acheteur.
        difficulty: 1
      - stem: 'What will the man do at ten o''clock?'
        correct: 'Meet a potential customer'
        distractors:
          - 'Repair a blocked sprinkler'
          - 'Fly a drone'
          - 'Eat at a restaurant'
        explanation: >-
          Il reçoit un acheteur. C’est la femme qui ira voir l’arroseur.
        difficulty: 2
      - stem: 'What does the woman say about the drone?'
        correct: 'She had doubts about buying it.'
        distractors:
          - 'She wants to learn to operate it.'
          - 'It takes blurry pictures.'
          - 'It took weeks to arrive.'
        explanation: >-
          **I wasn’t sure it was worth the money**. Les semaines sont le temps que le drone a fait gagner.
        difficulty: 2
  - id: toeic-5-p3-12
    passage: |
      | Plan | Storage | Monthly price |
      | --- | --- | --- |
      | Starter | 1 TB | $15 |
      | Team | 5 TB | $40 |
      | Studio | 10 TB | $70 |
      | Enterprise | 25 TB | $150 |
    script: |
      W: Felix, we've run out of online storage again. I couldn't upload the video of the bridge inspection for our client.
      M: Those files are huge. Here's the provider's price list. We're on the five-terabyte plan at the moment.
      W: I'd love the biggest one, but I doubt accounting would approve more than a hundred dollars a month.
      M: Then let's just move up one level. I can do that now, and it takes effect immediately.
      W: Thanks. We should also delete the projects we finished years ago.
      M: Careful. Engineering firms have to keep inspection records for ten years. I'd check with our lawyer before removing anything.
    questions:
      - stem: 'What was the woman unable to do?'
        correct: 'Upload a file'
        distractors:
          - 'Inspect a bridge'
          - 'Reach a client'
          - 'Find a price list'
        explanation: >-
          Le stockage plein a bloqué l’envoi de la vidéo. L’inspection a déjà été filmée.
        difficulty: 1
      - stem: 'Look at the graphic. How much will the speakers pay per month?'
        correct: '$70'
        distractors:
          - '$15'
          - '$40'
          - '$150'
        explanation: >-
          Ils passent au niveau juste au-dessus de 5 TB. 40 $ est leur tarif actuel.
        difficulty: 2
      - stem: 'What does the man recommend?'
        correct: 'Getting legal advice'
        distractors:
          - 'Deleting old projects'
          - 'Changing providers'
          - 'Making shorter videos'
        explanation: >-
          Il conseille de consulter l’avocat. La suppression est l’idée de la femme.
        difficulty: 2
  - id: toeic-5-p3-13
    passage: |
      | Step | Task |
      | --- | --- |
      | 1 | Attach the frame |
      | 2 | Connect the motor |
      | 3 | Fit the battery |
      | 4 | Test the brakes |
    script: |
      M: You're doing well for your first week, Amara. You've assembled nine scooters this morning. How are you finding it?
      W: Mostly fine, thanks. But I lose a lot of time connecting the motor. The wires are so thin, and I can hardly feel them through these gloves.
      M: Those are meant for the packing area. Go to the supply window after lunch and ask for the gray ones. They're much lighter.
      W: I will. Is there a number of scooters I'm expected to finish each day?
      M: Not during your first month. For now, we care much more about getting it right than about speed.
    questions:
      - stem: 'Look at the graphic. Which step does the woman find difficult?'
        correct: 'Step 2'
        distractors:
          - 'Step 1'
          - 'Step 3'
          - 'Step 4'
        explanation: >-
          Elle peine à brancher le moteur. La batterie de l’étape 3 n’est pas citée.
        difficulty: 1
      - stem: 'What does the man advise the woman to do?'
        correct: 'Get different gloves'
        distractors:
          - 'Transfer to the packing area'
          - 'Take an earlier lunch'
          - 'Use thicker wires'
        explanation: >-
          **The gray ones** désigne des gants plus fins. La zone d’emballage est celle où servent ses gants actuels.
        difficulty: 2
      - stem: 'What does the man say is most important now?'
        correct: 'Accuracy'
        distractors:
          - 'Speed'
          - 'Punctuality'
          - 'Teamwork'
        explanation: >-
          **Getting it right** signifie faire sans erreur. La vitesse passe après.
        difficulty: 2
