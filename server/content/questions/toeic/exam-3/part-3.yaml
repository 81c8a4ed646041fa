exam: TOEIC
part: '3'
collection: toeic-3
groups:
  - id: toeic-3-p3-01
    script: |
      W: Hi, I'm looking for a novel I heard about on the radio this morning. I didn't catch the title, but it's about a family that runs a lighthouse.
      M: That must be The Keeper's Daughters. You're the fifth person to ask today, and I'm afraid we've just sold our last copy. We'll have more on Thursday.
      W: Oh, that's too late. It's for my father's birthday, which is tomorrow.
      M: Our branch at the train station may still have one. If you can wait a moment, I'll call and ask them to put it aside for you.
    questions:
      - stem: How did the woman learn about a book?
        correct: From a broadcast
        distractors:
          - From a relative
          - From a newspaper review
          - From a window display
        explanation: >-
          Elle en a entendu parler à la radio. Son père est le destinataire du cadeau.
        difficulty: 1
      - stem: Why is Thursday too late?
        correct: She needs a gift before then.
        distractors:
          - She is leaving on a train trip.
          - Her book club meets tomorrow.
          - A sale will have ended.
        explanation: >-
          L’anniversaire de son père est demain. La gare n’est que l’adresse de l’autre librairie.
        difficulty: 1
      - stem: What does the man offer to do?
        correct: Contact another location
        distractors:
          - Mail a package
          - Suggest a different novel
          - Call the publisher
        explanation: >-
          Il va appeler l’autre magasin (**branch**). Il ne cherche pas à joindre l’éditeur.
        difficulty: 2
  - id: toeic-3-p3-02
    script: |
      M: Welcome back, Aisha. How was the hotel industry conference?
      W: Really worthwhile. The best session was about using text messages to communicate with guests. Instead of calling the front desk for extra towels or a taxi, they just send a message.
      M: Our receptionists would love that. The phone never stops ringing. But isn't a system like that expensive?
      W: Less than you'd think. And I met a vendor there who'd let us use it free for sixty days.
      M: Well, the general manager would have to agree. Why don't you write up a one-page summary? I'm seeing her on Friday, and I can bring it up then.
    questions:
      - stem: What has the woman recently done?
        correct: Attended a professional event
        distractors:
          - Returned from a family vacation
          - Trained some receptionists
          - Changed her phone number
        explanation: >-
          Elle revient d’un congrès de l’hôtellerie. **Welcome back** ne signifie pas qu’elle était en vacances.
        difficulty: 1
      - stem: What is the man concerned about?
        correct: The cost of a system
        distractors:
          - The privacy of guests
          - A shortage of towels
          - The reliability of taxis
        explanation: >-
          Il demande si le système n’est pas cher. Serviettes et taxis sont de simples exemples de demandes.
        difficulty: 1
      - stem: What does the man ask the woman to do?
        correct: Prepare a short document
        distractors:
          - Meet with the general manager
          - Sign a vendor's contract
          - Answer the telephone
        explanation: >-
          Il lui demande un résumé d’une page. C’est lui qui verra la directrice.
        difficulty: 2
  - id: toeic-3-p3-03
    script: |
      W: Jamal, the couple who saw the house on Orchard Road have made an offer. It's fifteen thousand below the asking price.
      M: Hmm. Do you think the owner will accept?
      W: It's been for sale since February.
      M: True, and she's already paying rent on her new place. Did the buyers say why they went so low?
      W: They noticed that the roof is in poor condition, and they think it'll need replacing soon.
      M: Then before we call the owner, let's find out what that would really cost. I know a contractor who could probably go and take a look this afternoon.
    questions:
      - stem: What are the speakers discussing?
        correct: The sale of a property
        distractors:
          - A rent increase
          - The purchase of an orchard
          - An office relocation
        explanation: >-
          Un couple fait une offre sur une maison. Orchard Road n’est que le nom de la rue.
        difficulty: 1
      - stem: What does the woman imply when she says, "It's been for sale since February"?
        correct: An offer will probably be accepted.
        distractors:
          - An advertisement needs to be updated.
          - The man should have known a price.
          - The buyers took too long to decide.
        explanation: >-
          Après une si longue attente, la propriétaire devrait accepter. L’homme confirme en rappelant qu’elle paie déjà un loyer.
        difficulty: 3
      - stem: What does the man want to do first?
        correct: Get a repair estimate
        distractors:
          - Call the owner
          - Meet the buyers in person
          - Lower the asking price
        explanation: >-
          Il veut connaître le coût de la toiture. L’appel à la propriétaire viendra après.
        difficulty: 2
  - id: toeic-3-p3-04
    intro: conversation with three speakers
    script: |
      M: Ms. Larsen, thanks for coming in. I'm the head chef, and this is Paolo, who manages the dining room.
      M2: Nice to meet you. I see you've spent four years baking on a cruise ship. Why do you want to leave?
      W: I've loved it, but I'm at sea for nine months a year, and I'd like to live closer to my family.
      M: That's understandable. We change our desserts every week here. Would you be comfortable creating your own recipes?
      W: Absolutely. That's my favorite part of the job.
      M2: Good. We'd like you to come back on Tuesday and make two desserts for us to taste.
    questions:
      - stem: What position is the woman most likely applying for?
        correct: Pastry chef
        distractors:
          - Dining room manager
          - Cruise director
          - Food writer
        explanation: >-
          Elle a fait de la pâtisserie et devra créer des desserts. La salle est déjà dirigée par Paolo.
        difficulty: 2
      - stem: Why does the woman want to change jobs?
        correct: To be near her relatives
        distractors:
          - To earn a higher salary
          - To travel more often
          - To work shorter shifts
        explanation: >-
          Elle veut se rapprocher de sa famille. Elle cherche à moins voyager, pas l’inverse.
        difficulty: 1
      - stem: What is the woman asked to do on Tuesday?
        correct: Demonstrate her skills
        distractors:
          - Bring a list of references
          - Sign a contract
          - Meet the owner
        explanation: >-
          Elle préparera deux desserts à faire goûter. Elle n’est pas encore embauchée.
        difficulty: 2
  - id: toeic-3-p3-05
    script: |
      M: Hello, I'm calling about my company's account. I sent a payment to a supplier in Mexico last Monday, and they say it hasn't arrived.
      W: Let me see. Yes, the transfer was returned to us this morning. It seems one digit was missing from the supplier's account number.
      M: Oh, no. They won't ship our furniture until they're paid, and our showroom opens in three weeks.
      W: If you give me the correct number, I can send it again by express transfer, and it'll be there today. There's normally a thirty-dollar fee, but since you've been with us so long, I won't charge it.
    questions:
      - stem: Why did a payment fail?
        correct: Some information was incomplete.
        distractors:
          - An account had insufficient funds.
          - A supplier had changed banks.
          - It was sent on a holiday.
        explanation: >-
          Il manquait un chiffre au numéro de compte. Le solde n’est pas en cause.
        difficulty: 2
      - stem: What will happen in three weeks?
        correct: A showroom will open.
        distractors:
          - The man will visit Mexico.
          - A loan will be repaid.
          - A price will increase.
        explanation: >-
          Son showroom ouvre dans trois semaines. Le Mexique est le pays du fournisseur.
        difficulty: 1
      - stem: Why will the man not pay a fee?
        correct: He is a longtime customer.
        distractors:
          - The bank made the mistake.
          - The amount is small.
          - He is using an online service.
        explanation: >-
          **You’ve been with us so long** : c’est un geste pour sa fidélité. La banque ne reconnaît aucune erreur.
        difficulty: 2
  - id: toeic-3-p3-06
    script: |
      W: Stefan, have you noticed how hard it is to concentrate since we moved to this open office? I can hear every phone call the sales team makes.
      M: I know. I've started coming in at seven just to get some quiet time.
      W: I read about a company that makes soundproof booths. They're about the size of a closet, and people can step inside to make calls.
      M: We could put a couple where the old filing cabinets are. All those records have been scanned anyway.
      W: Good idea. I'll measure that corner now, and if they fit, we can propose it at the staff meeting.
    questions:
      - stem: What problem are the speakers discussing?
        correct: A noisy workplace
        distractors:
          - A broken phone system
          - Some missing records
          - An early start time
        explanation: >-
          Les appels des commerciaux empêchent de se concentrer. Venir à 7 h est la parade de Stefan, pas le problème.
        difficulty: 1
      - stem: What does the man say about some records?
        correct: They exist in digital form.
        distractors:
          - They are kept in a locked closet.
          - They belong to the sales team.
          - They contain errors.
        explanation: >-
          Les dossiers ont été numérisés (**scanned**). Le placard ne sert qu’à décrire la taille des cabines.
        difficulty: 2
      - stem: What will the woman do next?
        correct: Check the size of a space
        distractors:
          - Order some booths
          - Lead a staff meeting
          - Empty some filing cabinets
        explanation: >-
          Elle va mesurer le coin. Rien ne sera commandé avant d’en parler en réunion.
        difficulty: 2
  - id: toeic-3-p3-07
    script: |
      M: Hi, my wife and I would like to go somewhere warm for a week in December. We were thinking of the Coral Islands.
      W: They're lovely, but prices double after the fifteenth, when the school holidays begin. Are your dates flexible?
      M: Yes, we're both retired, so we can go anytime.
      W: Then I'd leave in the first week. This resort has a package that includes flights and all meals.
      M: That looks nice. We don't want to lie on the beach all day, though. Is there much to do?
      W: Plenty. Here's a brochure with all the guided hikes and boat trips.
    questions:
      - stem: Who most likely is the woman?
        correct: A travel agent
        distractors:
          - A flight attendant
          - A schoolteacher
          - A hiking guide
        explanation: >-
          Elle conseille des dates et vend un séjour. Les randonnées figurent seulement dans sa brochure.
        difficulty: 1
      - stem: Why does the woman recommend early December?
        correct: It is less expensive.
        distractors:
          - The weather is warmer.
          - The flights are shorter.
          - A festival takes place then.
        explanation: >-
          Les prix doublent après le 15. Elle ne compare pas les températures.
        difficulty: 2
      - stem: What does the woman give the man?
        correct: Information about activities
        distractors:
          - A list of restaurants
          - A map of the beaches
          - An insurance form
        explanation: >-
          La brochure présente randonnées et sorties en bateau. Il ne veut justement pas rester à la plage.
        difficulty: 1
  - id: toeic-3-p3-08
    intro: conversation with three speakers
    script: |
      W: Before we finish, let's talk about the dictionary. Sales of the print edition have fallen again this year.
      M: Students just look words up on their phones now. I think it's time we made an app.
      M2: I agree, but nobody here knows how to build one. We'd have to use an outside firm.
      W: Didn't our children's division do that last year?
      M2: Yes, they used a company called Pixel Forge. The work was good, but it was finished three months late.
      W: We can't risk that. It has to be ready when the school year starts. Could you each find two other firms by next week?
    questions:
      - stem: What does the woman say about a dictionary?
        correct: Fewer copies are being sold.
        distractors:
          - It contains outdated words.
          - It is too heavy for children.
          - Its price has gone up.
        explanation: >-
          Les ventes de l’édition papier ont encore baissé. Son contenu n’est pas critiqué.
        difficulty: 1
      - stem: What is mentioned about Pixel Forge?
        correct: It missed a deadline.
        distractors:
          - Its work was of poor quality.
          - It has gone out of business.
          - It charges high fees.
        explanation: >-
          Le projet a été livré avec trois mois de retard. Le travail était pourtant jugé bon.
        difficulty: 2
      - stem: What does the woman ask the men to do?
        correct: Research some companies
        distractors:
          - Learn to build an application
          - Survey some students
          - Visit a school
        explanation: >-
          Chacun doit trouver deux autres prestataires. Le développement ne se fera pas en interne.
        difficulty: 2
  - id: toeic-3-p3-09
    script: |
      W: Excuse me, we ordered about twenty-five minutes ago. Do you know how much longer it'll be?
      M: I'm very sorry. We have a large party upstairs, and the kitchen's a little behind. It should be another fifteen minutes or so.
      W: Our play starts at eight.
      M: Oh, I see. Let me ask the chef to do your order next. Which theater are you going to?
      W: The Lyric, just across the square.
      M: Then you should be fine. And if you'd like to come back after the show, dessert and coffee will be on the house. We're open until midnight.
    questions:
      - stem: According to the man, what has caused a delay?
        correct: The kitchen is serving a big group.
        distractors:
          - An order was written down incorrectly.
          - A chef arrived late.
          - An oven is not working.
        explanation: >-
          **A large party** désigne ici un grand groupe de clients. Il ne signale aucune erreur de commande.
        difficulty: 2
      - stem: Why does the woman say, "Our play starts at eight"?
        correct: To show that she is short of time
        distractors:
          - To invite the man to a performance
          - To correct a reservation
          - To ask for directions
        explanation: >-
          Elle fait comprendre qu’elle ne peut pas attendre. Le serveur réagit en faisant passer sa commande en priorité.
        difficulty: 2
      - stem: What does the man offer?
        correct: Some free refreshments
        distractors:
          - A table upstairs
          - Discounted theater tickets
          - A ride across town
        explanation: >-
          **On the house** signifie « offert par la maison ». L’offre porte sur le dessert et le café, pas sur les billets.
        difficulty: 2
  - id: toeic-3-p3-10
    script: |
      M: Rachel, a customer just asked me whether we rent skis as well as sell them. That's happened a lot this month.
      W: I've noticed that too. It's probably because the rental shop by the ski lift closed down.
      M: Maybe we should start. We have thirty pairs of last year's models just sitting in the basement.
      W: It's tempting, but I'm not sure we're covered if someone gets hurt using our equipment. I'll call our insurance agent this afternoon. In the meantime, could you keep a count of how many people ask? That'll tell us whether it's worth it.
    questions:
      - stem: What does the man propose?
        correct: Offering a rental service
        distractors:
          - Moving closer to a ski lift
          - Holding a clearance sale
          - Renovating the basement
        explanation: >-
          Il suggère de louer des skis. Les anciens modèles serviraient à la location, pas à des soldes.
        difficulty: 1
      - stem: What is the woman unsure about?
        correct: Insurance coverage
        distractors:
          - The snow forecast
          - The quality of some skis
          - A competitor's prices
        explanation: >-
          **Covered** signifie ici « assurés » en cas de blessure. Le concurrent a fermé.
        difficulty: 2
      - stem: What is the man asked to do?
        correct: Track customer requests
        distractors:
          - Count the skis in the basement
          - Telephone an agent
          - Test some equipment
        explanation: >-
          Il doit compter les clients qui posent la question. Le nombre de skis est déjà connu.
        difficulty: 2
  - id: toeic-3-p3-11
    script: |
      M: Hello, I'd like to book a room for the ninth and tenth of May. I'll be in town for my niece's graduation.
      W: Certainly. Our ocean rooms are all taken that weekend, but the other types are available.
      M: That's all right. Last time I was facing the street, and the buses kept me awake. Which rooms are the quietest?
      W: Normally I'd say the park side, but there's a music festival there that weekend. I'd take the courtyard.
      M: I'll follow your advice. Can I check in early? My train gets in at ten.
      W: I can't promise that, but we can certainly store your bags.
    passage: |
      | Room type | View | Nightly rate |
      | --- | --- | --- |
      | Standard | Street | $110 |
      | Comfort | Courtyard | $135 |
      | Superior | Park | $160 |
      | Deluxe | Ocean | $195 |
    questions:
      - stem: Why is the man coming to town?
        correct: For a family event
        distractors:
          - For a music festival
          - For a job interview
          - For a sales conference
        explanation: >-
          Il vient pour la remise de diplôme de sa nièce. Le festival n’est cité que pour son bruit.
        difficulty: 1
      - stem: Look at the graphic. How much will the man pay per night?
        correct: '$135'
        distractors:
          - '$110'
          - '$160'
          - '$195'
        explanation: >-
          Il suit le conseil de prendre le côté cour. Le côté parc, à 160 $, sera bruyant ce week-end-là.
        difficulty: 2
      - stem: What does the woman say the hotel can do?
        correct: Hold his luggage
        distractors:
          - Guarantee an early check-in
          - Pick him up at the station
          - Provide earplugs
        explanation: >-
          L’hôtel peut garder ses bagages. Elle ne promet pas la chambre en avance.
        difficulty: 2
  - id: toeic-3-p3-12
    script: |
      W: Hi, Oscar. How's the children's atlas coming along? Are we still on schedule?
      M: Mostly. The editing's done. But the artist called this morning. She's hurt her wrist, and she needs an extra week for the drawings.
      W: That's a shame. Will it hold up everything else?
      M: No, the designer says he can start with the pages that are finished, so only that one date has to move.
      W: Good, because we've promised to have copies at the Toronto book fair in June. Please update the shared calendar. And let's send her some flowers from the team.
    passage: |
      | Stage | Due date |
      | --- | --- |
      | Editing | April 4 |
      | Illustrations | April 18 |
      | Page layout | May 2 |
      | Printing | May 16 |
    questions:
      - stem: What project are the speakers working on?
        correct: A book for young readers
        distractors:
          - An art exhibition
          - A company calendar
          - A travel Web site
        explanation: >-
          Il s’agit d’un atlas pour enfants. Le calendrier est leur outil de planification.
        difficulty: 1
      - stem: Look at the graphic. Which date will change?
        correct: April 18
        distractors:
          - April 4
          - May 2
          - May 16
        explanation: >-
          **Drawings** correspond aux illustrations, dues le 18 avril. La mise en page du 2 mai ne bouge pas.
        difficulty: 2
      - stem: What will happen in June?
        correct: A trade event will be held.
        distractors:
          - A designer will be hired.
          - An office will open in Toronto.
          - An artist will return to work.
        explanation: >-
          Le salon du livre de Toronto a lieu en juin. L’illustratrice n’a besoin que d’une semaine de plus.
        difficulty: 2
  - id: toeic-3-p3-13
    script: |
      M: Excuse me, I've just landed, and I need to get to the convention center. Is this the right stop?
      W: It is, but are you going straight there? They don't allow suitcases inside.
      M: Oh, I didn't know that. Then I'd better go to my hotel first. It's right next to the marina.
      W: In that case, you have a little wait. Do you have a ticket? The drivers don't sell them.
      M: Not yet. I'll be here for three days.
      W: Then get a visitor pass from that machine. It's cheaper than paying for each ride, and it works on the trams too.
    passage: |
      | Bus | Destination | Next departure |
      | --- | --- | --- |
      | 14 | Old Town | 10:05 |
      | 22 | Convention Center | 10:10 |
      | 37 | University | 10:20 |
      | 41 | Marina | 10:30 |
    questions:
      - stem: Where does the conversation most likely take place?
        correct: At an airport
        distractors:
          - At a convention center
          - In a hotel lobby
          - On a tram
        explanation: >-
          **I’ve just landed** : il vient d’atterrir. Le palais des congrès est sa destination.
        difficulty: 2
      - stem: Look at the graphic. Which bus will the man take?
        correct: Bus 41
        distractors:
          - Bus 14
          - Bus 22
          - Bus 37
        explanation: >-
          Il passe d’abord à son hôtel, près de la marina. Le 22 correspond à son projet initial.
        difficulty: 2
      - stem: What does the woman advise the man to do?
        correct: Buy a multiday pass
        distractors:
          - Pay the driver directly
          - Change hotels
          - Rent a luggage locker
        explanation: >-
          Le forfait visiteur est plus avantageux pour trois jours. Les chauffeurs ne vendent pas de tickets.
        difficulty: 2
