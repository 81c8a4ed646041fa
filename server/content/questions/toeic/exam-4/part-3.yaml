exam: TOEIC
part: '3'
collection: toeic-4
groups:
  - id: toeic-4-p3-01
    script: |
      W: Hi, Daniel. The labeling machine on line two is printing the dates off center again. I've had to set aside about two hundred jars of sauce.
      M: That's the third time this week. Did you try cleaning the sensor?
      W: I did, but it made no difference. And the supermarket's truck is coming for this order at four o'clock.
      M: Then we can't wait for a technician. Line five finished early today, so let's run the rest of the order over there.
      W: All right, but I'll need more people to move everything.
      M: I'll go and ask the warehouse supervisor to lend us two of her workers.
    questions:
      - stem: 'Where do the speakers most likely work?'
        correct: 'At a food factory'
        distractors:
          - 'At a supermarket'
          - 'At a printing shop'
          - 'At a trucking company'
        explanation: >-
          Les pots de sauce et les lignes indiquent une usine. Le supermarché est le client.
        difficulty: 1
      - stem: 'What does the man suggest?'
        correct: 'Using another production line'
        distractors:
          - 'Waiting for a technician'
          - 'Postponing a pickup'
          - 'Replacing a sensor'
        explanation: >-
          Il propose la **line five**. Il exclut justement d’attendre un technicien.
        difficulty: 2
      - stem: 'What will the man do next?'
        correct: 'Request extra help'
        distractors:
          - 'Call a customer'
          - 'Clean a machine'
          - 'Load a delivery truck'
        explanation: >-
          Il va demander deux ouvriers en renfort. Le nettoyage a déjà été tenté.
        difficulty: 2
  - id: toeic-4-p3-02
    script: |
      M: Hello, this is Victor Amado. I have a physical therapy appointment on Thursday morning, but my company is sending me to a conference that day.
      W: No problem, Mr. Amado. Your usual therapist is fully booked here until the twentieth, but she also works at our Lakeside office on Fridays. She has an opening there at two.
      M: That's actually closer to my home. I'll take it. Is there anything I need to do beforehand?
      W: Just bring your insurance card, since that office hasn't made a copy yet. Also, their parking lot is being repaved, so leave yourself time to find a space on the street.
    questions:
      - stem: 'Why is the man calling?'
        correct: 'To reschedule a visit'
        distractors:
          - 'To register for a conference'
          - 'To ask about a bill'
          - 'To change therapists'
        explanation: >-
          Il a un empêchement jeudi. La conférence est la cause, pas l’objet de l’appel.
        difficulty: 1
      - stem: 'What does the man say about the Lakeside office?'
        correct: 'It is convenient for him.'
        distractors:
          - 'It has recently opened.'
          - 'It is closed on Fridays.'
          - 'It is close to his workplace.'
        explanation: >-
          Il dit **closer to my home** : près de chez lui, pas de son travail.
        difficulty: 2
      - stem: 'Why should the man allow extra time?'
        correct: 'Parking may be difficult.'
        distractors:
          - 'Some forms must be completed.'
          - 'A highway is closed.'
          - 'A therapist is often late.'
        explanation: >-
          Le parking est en travaux. On lui demande une carte, pas de remplir des formulaires.
        difficulty: 2
  - id: toeic-4-p3-03
    intro: conversation with three speakers
    script: |
      W: Thanks for coming, both of you. The shipwreck exhibit opens in three weeks. Omar, how are the display cases coming along?
      M: They're installed, but the lights inside give off too much heat. That could damage the old maps.
      W: Can we replace them in time?
      M: Yes, cooler bulbs are arriving on Monday.
      W: Good. And Peter, what about the audio guide?
      M2: The English version is recorded. But the actor we hired for the Spanish version has just canceled.
      W: My neighbor hosts a Spanish radio program. She might be interested.
      M2: That would be perfect. If you give me her number, I'll get in touch this afternoon.
    questions:
      - stem: 'What are the speakers preparing for?'
        correct: 'A museum exhibition'
        distractors:
          - 'A radio broadcast'
          - 'A theater performance'
          - 'A boat trip'
        explanation: >-
          **Exhibit** et **display cases** renvoient au musée. La radio ne concerne que la voisine.
        difficulty: 1
      - stem: 'What problem does Omar mention?'
        correct: 'Some lights are too hot.'
        distractors:
          - 'Some maps have been lost.'
          - 'Some cases are too small.'
          - 'A delivery was canceled.'
        explanation: >-
          Les lampes dégagent **too much heat**. Les cartes risquent d’être abîmées, elles ne sont pas perdues.
        difficulty: 2
      - stem: 'What does Peter ask the woman for?'
        correct: 'Contact information'
        distractors:
          - 'A translated script'
          - 'A larger budget'
          - 'A deadline extension'
        explanation: >-
          Il demande **her number**. Il lui manque une voix, pas une traduction.
        difficulty: 2
  - id: toeic-4-p3-04
    script: |
      M: Ingrid, have you seen the forecast? They're expecting heavy rain starting on Thursday.
      W: I know. If the cherries are still on the trees by then, half of them will split. We need to have them all picked by Wednesday night.
      M: Should I start the crew on the east orchard tomorrow, then?
      W: Yes, but that's twelve acres, and we only have eight pickers.
      M: Well, the Hendersons finished their harvest yesterday.
      W: Good thinking. I'll call and see whether their crew wants two more days of work. Meanwhile, could you make sure we have enough empty crates in the barn?
    questions:
      - stem: 'What are the speakers concerned about?'
        correct: 'The weather'
        distractors:
          - 'A fall in fruit prices'
          - 'A tree disease'
          - 'A broken vehicle'
        explanation: >-
          La pluie menace les cerises. Elles risquent d’éclater, mais aucune maladie n’est citée.
        difficulty: 1
      - stem: 'Why does the man say, "the Hendersons finished their harvest yesterday"?'
        correct: 'To suggest a source of workers'
        distractors:
          - 'To complain about his crew'
          - 'To correct a date'
          - 'To congratulate a neighbor'
        explanation: >-
          Il répond au manque de cueilleurs : l’équipe voisine est libre. Il ne critique pas la sienne.
        difficulty: 3
      - stem: 'What is the man asked to do?'
        correct: 'Check some supplies'
        distractors:
          - 'Make a phone call'
          - 'Repair the barn roof'
          - 'Measure a field'
        explanation: >-
          Il doit vérifier le stock de cagettes. C’est la femme qui téléphone.
        difficulty: 2
  - id: toeic-4-p3-05
    script: |
      W: I've been reading the comments from people testing our fitness app. They love the workout videos, but nearly a third gave up before they'd finished creating an account.
      M: I'm not surprised. We ask them fifteen questions before they can do anything.
      W: The marketing team wants that information, though.
      M: Sure, but we could ask for just a name and an e-mail address at first, and collect the rest later.
      W: That makes sense. Could you put together a sample screen by Wednesday? I'm meeting the marketing director that afternoon, and she'll be easier to convince if she can see it.
    questions:
      - stem: 'What problem are the speakers discussing?'
        correct: 'A sign-up process is too long.'
        distractors:
          - 'Some videos will not play.'
          - 'A subscription is too expensive.'
          - 'Some testers were not paid.'
        explanation: >-
          Quinze questions découragent l’inscription. Les vidéos, elles, plaisent.
        difficulty: 2
      - stem: 'What does the man propose?'
        correct: 'Gathering some details later'
        distractors:
          - 'Hiring a marketing agency'
          - 'Filming more workouts'
          - 'Delaying a launch'
        explanation: >-
          Il dit **collect the rest later**. C’est la collecte qui est reportée, pas le lancement.
        difficulty: 2
      - stem: 'What will the woman do on Wednesday?'
        correct: 'Meet with a colleague'
        distractors:
          - 'Design a sample screen'
          - 'Attend a fitness class'
          - 'Interview some customers'
        explanation: >-
          Elle voit la directrice marketing. La maquette est confiée à l’homme.
        difficulty: 2
  - id: toeic-4-p3-06
    script: |
      M: Good morning. I'm here from Brightfield Solar to assess your roof. I understand you'd like to reduce your bakery's electricity bills.
      W: Yes, they've almost doubled since we added two ovens. The café across the street told me how happy they were with your work.
      M: Glad to hear it. Your roof faces south, which is ideal. But that large oak tree will shade part of it in the afternoon.
      W: I'd really hate to cut it down.
      M: No need. We can put some panels on the garage instead. I'll take a few measurements, and you'll have a written estimate by tomorrow evening.
    questions:
      - stem: 'How did the woman learn about the man''s company?'
        correct: 'From a nearby business'
        distractors:
          - 'From an online advertisement'
          - 'From a relative'
          - 'From a trade show'
        explanation: >-
          Le café d’en face l’a recommandée. Aucune publicité n’est évoquée.
        difficulty: 2
      - stem: 'What problem does the man point out?'
        correct: 'A tree blocks some sunlight.'
        distractors:
          - 'A roof faces the wrong direction.'
          - 'A garage needs repairs.'
          - 'An oven is unsafe.'
        explanation: >-
          Le chêne fait de l’ombre (**shade**). L’orientation du toit est idéale.
        difficulty: 2
      - stem: 'What will the woman receive tomorrow?'
        correct: 'A price quote'
        distractors:
          - 'Some solar panels'
          - 'A utility bill'
          - 'A building permit'
        explanation: >-
          **Estimate** et **quote** signifient devis. Les panneaux ne sont pas encore commandés.
        difficulty: 1
  - id: toeic-4-p3-07
    script: |
      W: Tom, the container of bicycle parts from Taiwan is being held at the port. Customs says the weight on the invoice doesn't match the weight on the packing list.
      M: Oh, the supplier added ten cartons at the last minute. They must have forgotten to update the invoice.
      W: Well, the port starts charging us for storage after Friday, and it's ninety dollars a day.
      M: It's the middle of the night over there, but I'll e-mail them now so they see it first thing.
      W: Thanks. I'll let the customer know that the delivery might be a day or two late.
    questions:
      - stem: 'Why is a shipment being held?'
        correct: 'Some documents are inconsistent.'
        distractors:
          - 'Some cartons were damaged.'
          - 'A container is too heavy.'
          - 'A tax has not been paid.'
        explanation: >-
          Deux documents affichent des poids différents. Le conteneur n’est pas en surcharge.
        difficulty: 2
      - stem: 'What will happen after Friday?'
        correct: 'A fee will apply.'
        distractors:
          - 'A port will close.'
          - 'An order will be returned.'
          - 'A contract will end.'
        explanation: >-
          Le port facturera le stockage. Aucun renvoi de marchandise n’est prévu.
        difficulty: 2
      - stem: 'What does the woman say she will do?'
        correct: 'Notify a client'
        distractors:
          - 'E-mail a supplier'
          - 'Drive to the port'
          - 'Weigh some boxes'
        explanation: >-
          Elle prévient le client. C’est l’homme qui écrit au fournisseur.
        difficulty: 1
  - id: toeic-4-p3-08
    intro: conversation with three speakers
    script: |
      M: Ms. Okafor, this is Luis, our electrician. He noticed something while working on your restaurant's kitchen.
      M2: Yes, when we opened the back wall, we found that the wiring is about fifty years old. It won't handle the appliances you've ordered.
      W: Oh, no. How long will it take to replace? I've already advertised our opening for June first.
      M2: About four days.
      M: But the painters can do the dining room during that time, so we should still finish on schedule.
      W: That's a relief. I'll need to see the cost before you begin, though.
      M: Of course. I have the figures in my truck. I'll get them now.
    questions:
      - stem: 'Who most likely is the woman?'
        correct: 'A restaurant owner'
        distractors:
          - 'A building inspector'
          - 'An appliance salesperson'
          - 'An interior painter'
        explanation: >-
          Ils parlent de **your restaurant**. Elle a commandé les appareils, elle ne les vend pas.
        difficulty: 1
      - stem: 'What does Luis report?'
        correct: 'Some wiring is outdated.'
        distractors:
          - 'A wall has water damage.'
          - 'Some appliances arrived late.'
          - 'A kitchen is too small.'
        explanation: >-
          Le câblage a cinquante ans. Le mur a été ouvert, sans dégât des eaux.
        difficulty: 1
      - stem: 'Why is the woman relieved?'
        correct: 'A deadline can still be met.'
        distractors:
          - 'A repair will be free of charge.'
          - 'An advertisement was corrected.'
          - 'A permit was issued.'
        explanation: >-
          Les travaux finiront **on schedule**. Elle attend encore de connaître le coût.
        difficulty: 2
  - id: toeic-4-p3-09
    script: |
      W: Kenji, I heard you taught the spreadsheet workshop for the new hires yesterday. How did it go?
      M: Pretty well, although the levels were very mixed. Some people were bored, and others couldn't keep up. Next time I'll send out a short quiz first and form two groups.
      W: Good idea. Actually, our Denver plant has asked for the same workshop on the ninth of May. Would you be willing to go?
      M: My sister's getting married that week.
      W: Oh, how nice! Well, they did say the date was flexible. Send me your availability for June, and I'll see what I can arrange.
    questions:
      - stem: 'What was the problem with the workshop?'
        correct: 'Skill levels varied widely.'
        distractors:
          - 'The room was too crowded.'
          - 'The software did not work.'
          - 'Few employees attended it.'
        explanation: >-
          **The levels were very mixed**. Les deux groupes servent à séparer les niveaux, pas à gagner de la place.
        difficulty: 2
      - stem: 'What does the man mean when he says, "My sister''s getting married that week"?'
        correct: 'He is unavailable on a date.'
        distractors:
          - 'He is inviting the woman to a party.'
          - 'He will already be in Denver.'
          - 'He needs a pay advance.'
        explanation: >-
          C’est un refus indirect pour le 9 mai. Rien ne situe le mariage à Denver.
        difficulty: 2
      - stem: 'What does the woman ask the man to send?'
        correct: 'Possible dates'
        distractors:
          - 'Quiz results'
          - 'Travel receipts'
          - 'A list of participants'
        explanation: >-
          **Availability** désigne ses disponibilités. Le quiz est un projet de l’homme.
        difficulty: 2
  - id: toeic-4-p3-10
    script: |
      M: Hi, I'm exhibiting at the robotics fair, booth forty-two. Our equipment was supposed to be brought over from your storage area this morning, but the booth is still empty.
      W: I'm sorry about that. Let me look. It seems your crates were taken to booth twenty-four by mistake.
      M: The doors open in two hours, and it takes us almost that long to set up.
      W: I'll have them moved right away, and I'll send someone to help you unpack. And to make up for the trouble, we'll feature your company on the screens in the entrance hall at no charge.
    questions:
      - stem: 'Where are the speakers?'
        correct: 'At a trade show'
        distractors:
          - 'At an airport'
          - 'At a robot factory'
          - 'At a post office'
        explanation: >-
          **Fair** et **booth** indiquent un salon. La robotique n’en est que le thème.
        difficulty: 1
      - stem: 'What caused the problem?'
        correct: 'Items went to the wrong place.'
        distractors:
          - 'A storage area was locked.'
          - 'A booth was booked twice.'
          - 'A truck broke down.'
        explanation: >-
          Les caisses sont au stand 24 au lieu du 42. Il n’y a pas de double réservation.
        difficulty: 2
      - stem: 'What does the woman offer as compensation?'
        correct: 'Free advertising'
        distractors:
          - 'A larger booth'
          - 'A partial refund'
          - 'Extra admission tickets'
        explanation: >-
          L’entreprise sera affichée gratuitement sur les écrans. **At no charge** n’est pas un remboursement.
        difficulty: 2
  - id: toeic-4-p3-11
    passage: |
      | Model | Maximum load |
      | --- | --- |
      | Cub | 500 kg |
      | Ranger | 900 kg |
      | Bison | 1,400 kg |
      | Titan | 2,000 kg |
    script: |
      W: Hello, I need to rent a van for Saturday. My company is moving some laboratory equipment to our new building across town.
      M: Certainly. Here's a list of our models. Do you know how much everything weighs?
      W: About twelve hundred kilos altogether. I'd like to do it in one trip, but I don't want anything bigger than necessary, because the entrance is quite narrow.
      M: Then this one's your best choice. Would you like some padded blankets as well? They're free for business customers.
      W: Yes, please. Some of the instruments are fragile.
      M: Great. I'll just need to see your driver's license.
    questions:
      - stem: 'What will the woman do on Saturday?'
        correct: 'Transport some equipment'
        distractors:
          - 'Conduct an experiment'
          - 'Tour a building'
          - 'Take a driving test'
        explanation: >-
          Elle déménage du matériel. Le laboratoire est cité, mais aucune expérience.
        difficulty: 1
      - stem: 'Look at the graphic. Which model will the woman most likely rent?'
        correct: 'Bison'
        distractors:
          - 'Cub'
          - 'Ranger'
          - 'Titan'
        explanation: >-
          Pour 1 200 kg, le plus petit modèle suffisant porte 1 400 kg. Le Titan est plus grand que nécessaire.
        difficulty: 2
      - stem: 'What does the man ask to see?'
        correct: 'A license'
        distractors:
          - 'A credit card'
          - 'A business address'
          - 'A list of instruments'
        explanation: >-
          Il demande le permis de conduire. Aucun paiement n’est encore réclamé.
        difficulty: 1
  - id: toeic-4-p3-12
    passage: |
      | Time | Session |
      | --- | --- |
      | 9:00 | Patient Privacy |
      | 10:30 | Safe Lifting |
      | 1:00 | Digital Records |
      | 2:30 | Managing Stress |
    script: |
      M: Nadia, are you going to the nurses' training day tomorrow?
      W: Only part of it. I'm on duty in the children's ward until noon, and then I have to leave at a quarter past two to catch a train.
      M: So you'll only make it to one session. Well, they're all being filmed, so you can watch the others online later.
      W: That's good to know. Do the videos count toward our required training hours?
      M: They do, as long as you answer the questions at the end. I did that last year. I'll forward you the link when I get back to my desk.
    questions:
      - stem: 'Look at the graphic. Which session will the woman attend?'
        correct: 'Digital Records'
        distractors:
          - 'Patient Privacy'
          - 'Safe Lifting'
          - 'Managing Stress'
        explanation: >-
          Libre de midi à 14 h 15, elle suit la séance de 13 h. Celle de 14 h 30 commence après son départ.
        difficulty: 2
      - stem: 'What does the man say about the sessions?'
        correct: 'They will be recorded.'
        distractors:
          - 'They are almost full.'
          - 'They have been shortened.'
          - 'They require a registration fee.'
        explanation: >-
          **Filmed** devient **recorded**. Il ne parle pas du nombre de places.
        difficulty: 1
      - stem: 'What will the man send the woman?'
        correct: 'A Web link'
        distractors:
          - 'A train schedule'
          - 'A certificate'
          - 'His answers to a test'
        explanation: >-
          Il dit **forward you the link**. Elle devra répondre elle-même aux questions.
        difficulty: 1
  - id: toeic-4-p3-13
    passage: |
      | Supplier | Price per box | Delivery |
      | --- | --- | --- |
      | Norcap | $18 | 10 days |
      | Veltex | $21 | 7 days |
      | Ardway | $24 | 3 days |
      | Quillon | $29 | 1 day |
    script: |
      W: We're nearly out of protective gloves. We've been using far more since we added the night shift.
      M: I've compared four suppliers. We normally go with the cheapest, but how long will our stock last?
      W: Five days at most. The welders can't work without them, so they have to arrive before then. But don't pay more than you need to.
      M: Got it. I'll order fifty boxes from this one. You know, we could avoid this if the inventory software warned us when supplies were low.
      W: It can do that. We've just never turned it on. Let's bring it up at Monday's managers' meeting.
    questions:
      - stem: 'Why has the use of gloves increased?'
        correct: 'A shift was added.'
        distractors:
          - 'A safety rule changed.'
          - 'Their quality has declined.'
          - 'A second factory opened.'
        explanation: >-
          Elle cite l’équipe de nuit. Aucune nouvelle règle n’est mentionnée.
        difficulty: 1
      - stem: 'Look at the graphic. Which supplier will the man choose?'
        correct: 'Ardway'
        distractors:
          - 'Norcap'
          - 'Veltex'
          - 'Quillon'
        explanation: >-
          C’est le moins cher qui livre en moins de cinq jours. Quillon est plus rapide, mais plus cher.
        difficulty: 2
      - stem: 'What will be discussed on Monday?'
        correct: 'Setting up automatic alerts'
        distractors:
          - 'Buying new software'
          - 'Hiring more welders'
          - 'Reducing overtime'
        explanation: >-
          Il s’agit d’activer l’alerte de stock. Le logiciel actuel sait déjà le faire.
        difficulty: 3
