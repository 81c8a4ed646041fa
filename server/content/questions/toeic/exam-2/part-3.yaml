exam: TOEIC
part: '3'
collection: toeic-2
groups:
  - id: toeic-2-p3-01
    script: |
      M: Hello, I'd like to reserve a table for Friday at seven. There'll be fourteen of us. We're celebrating a colleague's promotion.
      W: For a group that size, I can offer you our private room upstairs. There's no extra charge, but we do ask large parties to choose their dishes ahead of time.
      M: That shouldn't be a problem. One person uses a wheelchair, though. Is there an elevator?
      W: Yes, right beside the entrance. If you give me your e-mail address, I'll send you the group menu now. Just let us have everyone's choices by Wednesday evening.
    questions:
      - stem: What is the man's group celebrating?
        correct: A coworker's new position
        distractors:
          - A company anniversary
          - A birthday
          - A signed contract
        explanation: >-
          Une promotion, c’est un nouveau poste. Aucun anniversaire n’est mentionné.
        difficulty: 1
      - stem: What does the restaurant require of large groups?
        correct: Ordering in advance
        distractors:
          - Paying a fee for the room
          - Arriving before seven
          - Leaving a deposit
        explanation: >-
          Il faut choisir les plats **ahead of time**. La salle privée est sans supplément.
        difficulty: 2
      - stem: What does the man ask about?
        correct: Accessibility
        distractors:
          - Vegetarian dishes
          - Parking
          - Live music
        explanation: >-
          Il demande s’il y a un ascenseur pour une personne en fauteuil. Il ne pose aucune question sur les plats.
        difficulty: 2
  - id: toeic-2-p3-02
    script: |
      W: Hi, I'm here to see about a loan. I own a hair salon on Fulton Street, and I'd like to take over the empty shop next door.
      M: Congratulations. Business must be good.
      W: It is. We're turning people away every weekend because we only have four chairs.
      M: Well, we have a program for small businesses with a very reasonable rate. To get started, I'll need your financial statements for the past two years.
      W: My accountant has those. I can ask her to send them over this afternoon.
      M: Perfect. Once I have them, you should get a decision within a week.
    questions:
      - stem: Why does the woman want a loan?
        correct: To expand her business
        distractors:
          - To buy a house on Fulton Street
          - To pay for a course
          - To launch a product line
        explanation: >-
          Elle veut reprendre le local voisin pour agrandir son salon. Fulton Street est l’adresse de son commerce.
        difficulty: 1
      - stem: What does the woman say about weekends?
        correct: She cannot serve everyone.
        distractors:
          - Her salon closes early.
          - She offers lower rates.
          - Her employees prefer not to work.
        explanation: >-
          **Turn people away** signifie « refuser du monde ». Elle manque de fauteuils, pas de personnel.
        difficulty: 2
      - stem: What will the woman most likely do this afternoon?
        correct: Contact her accountant
        distractors:
          - Sign a lease
          - Receive a decision
          - Order some chairs
        explanation: >-
          Elle demandera à sa comptable d’envoyer les documents. La décision prendra jusqu’à une semaine.
        difficulty: 1
  - id: toeic-2-p3-03
    script: |
      M: Sofia, do you have a minute? I've finished the slides for tomorrow's meeting with the airline, and I was hoping you could look through them.
      W: I'm interviewing someone in five minutes.
      M: Oh, it doesn't have to be now. Any time today would be fine. It's mainly the last section I'm worried about. I'm not sure I've explained clearly why they should advertise on the radio.
      W: All right. You know, we ran a similar campaign for a ferry company last year, and their bookings rose by a third. You should include those results. They're in the shared folder.
    questions:
      - stem: Where do the speakers most likely work?
        correct: At an advertising agency
        distractors:
          - At an airline
          - At a ferry terminal
          - At an employment office
        explanation: >-
          Ils conçoivent des campagnes pour des clients. La compagnie aérienne est l’un de ces clients.
        difficulty: 2
      - stem: Why does the woman say, "I'm interviewing someone in five minutes"?
        correct: To explain that she cannot help now
        distractors:
          - To invite the man to join her
          - To ask the man to leave a meeting room
          - To show that a job will be filled
        explanation: >-
          Elle répond à une demande de relecture : elle n’a pas le temps. Il le comprend et dit **it doesn’t have to be now**.
        difficulty: 2
      - stem: What does the woman recommend?
        correct: Adding data from a past project
        distractors:
          - Shortening the last section
          - Postponing a meeting
          - Recording a radio message
        explanation: >-
          Elle conseille de citer les résultats d’une ancienne campagne. La dernière partie inquiète l’homme, mais personne ne veut la raccourcir.
        difficulty: 2
  - id: toeic-2-p3-04
    intro: conversation with three speakers
    script: |
      W: Excuse me, I've just come in from Singapore, and my suitcase never appeared on the belt.
      M: I'm sorry to hear that. My colleague handles tracing. Victor, could you check this tag number?
      M2: Sure. It looks like your bag missed the connection in Dubai. It'll be here tomorrow around noon.
      W: But I'm giving a speech at nine in the morning, and my suit is in there.
      M2: In that case, you can buy what you need, up to two hundred dollars, and the airline will pay you back.
      M: Just write your hotel's address on this form, and we'll bring the bag to you.
    questions:
      - stem: What is the woman's problem?
        correct: Her luggage has not arrived.
        distractors:
          - She missed a connecting flight.
          - Her suitcase was damaged.
          - She has lost her ticket.
        explanation: >-
          Sa valise n’est pas sur le tapis. C’est le bagage, et non la passagère, qui a manqué la correspondance.
        difficulty: 1
      - stem: What will the woman do tomorrow morning?
        correct: Give a talk
        distractors:
          - Fly to Dubai
          - Change hotels
          - Return to the airport
        explanation: >-
          **Giving a speech** est reformulé par **give a talk**. La valise lui sera livrée, donc inutile de revenir.
        difficulty: 1
      - stem: What does Victor say the airline will do?
        correct: Reimburse some purchases
        distractors:
          - Pay for a hotel room
          - Upgrade her seat
          - Lend her a suit
        explanation: >-
          **Pay you back** : ses achats seront remboursés jusqu’à 200 $. L’hôtel n’est que l’adresse de livraison.
        difficulty: 2
  - id: toeic-2-p3-05
    script: |
      W: Hello, this is Dana Reyes in apartment six B. The heating hasn't come on since last night, and it's getting really cold in here.
      M: I'm sorry, Ms. Reyes. You're the third person on that floor to call. A technician is coming at two, and he'll need to get into each apartment.
      W: I'll be at work until six. Can he come in without me?
      M: Yes, I can let him in, but I need your permission in writing. A text message is enough.
      W: I'll send one now. Please ask him to keep the door shut so my cat doesn't get out.
    questions:
      - stem: Who most likely is the man?
        correct: A building manager
        distractors:
          - A heating technician
          - A neighbor
          - A veterinarian
        explanation: >-
          Il reçoit les appels des locataires et peut ouvrir les logements. Le technicien est une autre personne, attendue à 14 h.
        difficulty: 2
      - stem: What does the man say about the problem?
        correct: Other residents have reported it.
        distractors:
          - It has already been fixed.
          - It will be expensive to repair.
          - It happens every winter.
        explanation: >-
          Elle est la troisième de l’étage à appeler. La réparation n’a pas encore eu lieu.
        difficulty: 2
      - stem: What does the man ask the woman to do?
        correct: Send written authorization
        distractors:
          - Come home by two o'clock
          - Leave a key with a neighbor
          - Take her pet to work
        explanation: >-
          Il lui faut son accord par écrit. Elle n’a pas besoin de rentrer, puisqu’il ouvrira lui-même.
        difficulty: 2
  - id: toeic-2-p3-06
    script: |
      M: I've just finished counting the stock, and we still have over two hundred pairs of those leather boots.
      W: That many? I suppose it's because the winter's been so mild. The trouble is, the spring collection arrives on the fifteenth, and we have nowhere to put it.
      M: Could we send them back to the manufacturer?
      W: No, our agreement doesn't allow returns. Let's mark them down by forty percent this weekend and put them by the front door.
      M: Okay. I'll write something for our customer newsletter. It goes out tomorrow, so people will hear about it in time.
    questions:
      - stem: According to the woman, why have some items sold poorly?
        correct: The weather has been warm.
        distractors:
          - Their quality is disappointing.
          - They arrived late.
          - They are hard to find in the store.
        explanation: >-
          **A mild winter** est un hiver doux. Les placer à l’entrée est une solution, pas l’explication qu’elle donne.
        difficulty: 2
      - stem: What does the woman decide to do?
        correct: Reduce a price
        distractors:
          - Return some merchandise
          - Rent storage space
          - Delay a shipment
        explanation: >-
          **Mark down** signifie « démarquer ». Le contrat interdit les retours.
        difficulty: 2
      - stem: What does the man say he will do?
        correct: Prepare an announcement
        distractors:
          - Count the stock again
          - Call a manufacturer
          - Work this weekend
        explanation: >-
          Il va rédiger un texte pour la lettre d’information. L’inventaire est déjà terminé.
        difficulty: 1
  - id: toeic-2-p3-07
    script: |
      W: Good news, Mr. Abara. We'd like to publish your novel as an audiobook as well as in print.
      M: That's wonderful. Who would be reading it?
      W: We usually hire an actor, but since the story's based on your own childhood, we wondered whether you'd do it yourself.
      M: I'd love to, but I've never recorded anything. And I teach during the week, so I'm worried about finding the time.
      W: Our studio's open on Saturdays, and most books take only four sessions. Why don't you come in and read a few pages as a test? Then you can decide.
    questions:
      - stem: What are the speakers discussing?
        correct: Making a recording of a book
        distractors:
          - Adapting a novel for the stage
          - Designing a cover
          - Planning a school visit
        explanation: >-
          Il s’agit d’un livre audio. L’acteur évoqué serait un lecteur, pas un comédien de théâtre.
        difficulty: 1
      - stem: What is the man concerned about?
        correct: His availability
        distractors:
          - His payment
          - His family's reaction
          - The length of his novel
        explanation: >-
          Il enseigne en semaine et craint de manquer de temps. Son enfance est citée sans qu’il parle de sa famille.
        difficulty: 2
      - stem: What does the woman suggest?
        correct: Doing a trial session
        distractors:
          - Hiring a professional actor
          - Taking a week off
          - Rewriting a few pages
        explanation: >-
          Elle propose de lire quelques pages **as a test**. Il s’agit de les lire, pas de les réécrire.
        difficulty: 2
  - id: toeic-2-p3-08
    intro: conversation with three speakers
    script: |
      W: Thanks for coming, both of you. The head office wants every hotel in the chain to cut its water use by ten percent. Any ideas?
      M: Well, the laundry uses the most. We could change towels only when guests ask us to.
      M2: They did that at the resort where I used to work. It only caught on when we offered people a free drink for taking part.
      W: That would cost us very little. Andre, could you call your old manager and find out how they organized it?
      M2: Sure. I'll do that after lunch.
      M: And I'll draft a card to put in the bathrooms.
    questions:
      - stem: What goal are the speakers discussing?
        correct: Conserving water
        distractors:
          - Attracting more guests
          - Hiring laundry workers
          - Increasing drink sales
        explanation: >-
          Le siège demande 10 % d’eau en moins. La boisson offerte n’est qu’une incitation.
        difficulty: 1
      - stem: According to Andre, what made a program successful?
        correct: Giving participants a reward
        distractors:
          - Buying newer machines
          - Training the staff
          - Advertising it online
        explanation: >-
          **It only caught on when…** : le succès est venu avec la boisson offerte. Personne ne parle de changer les machines.
        difficulty: 3
      - stem: What does the woman ask Andre to do?
        correct: Speak to a former supervisor
        distractors:
          - Design a card for the bathrooms
          - Visit the head office
          - Order some towels
        explanation: >-
          **Your old manager** est son ancien responsable. C’est l’autre homme qui rédigera la carte.
        difficulty: 2
  - id: toeic-2-p3-09
    script: |
      M: Ingrid, I hear you're transferring to the Montreal office. When do you start?
      W: On the first of next month. I'm excited, but I still haven't found a place to live. It's hard to judge neighborhoods from pictures on the Internet.
      M: I lived there for six years.
      W: Did you? Then could we have lunch tomorrow? I'll bring the listings I've saved.
      M: Of course. And have you talked to human resources? The company will pay for a furnished apartment for your first month, so you don't have to rush. Not many people know about that.
      W: I had no idea. I'll stop by their office today.
    questions:
      - stem: What is the woman having difficulty with?
        correct: Finding housing
        distractors:
          - Learning a language
          - Getting a transfer approved
          - Connecting to the Internet
        explanation: >-
          Elle n’a pas trouvé de logement. Sa mutation est déjà acquise.
        difficulty: 1
      - stem: What does the man mean when he says, "I lived there for six years"?
        correct: He can offer advice.
        distractors:
          - He wants to move back.
          - He has an apartment for sale.
          - He is tired of the city.
        explanation: >-
          Il connaît les quartiers et peut la conseiller, d’où le déjeuner. Il ne dit pas y posséder de logement.
        difficulty: 2
      - stem: What does the man tell the woman about?
        correct: An employee benefit
        distractors:
          - A job opening
          - A new restaurant
          - A change in her start date
        explanation: >-
          Le mois de logement payé est un avantage offert par l’entreprise. Sa date d’arrivée ne change pas.
        difficulty: 3
  - id: toeic-2-p3-10
    script: |
      W: Hi, I ordered five hundred business cards from you, and they came today. They look nice, but the logo is purple. It's supposed to be dark blue.
      M: Let me pull up your order. You're right, the file you sent is blue. One of our machines must have been set incorrectly. We'll redo them, of course. Would Monday be all right?
      W: Not really. I'm leaving for a real estate convention on Saturday morning, and that's what I need them for.
      M: Then I'll move your job to the front of the line. You can pick them up tomorrow after three.
    questions:
      - stem: What is wrong with the woman's order?
        correct: A color is incorrect.
        distractors:
          - A name is misspelled.
          - The quantity is too small.
          - The paper is too thin.
        explanation: >-
          Le logo est violet au lieu de bleu. Elle ne conteste pas le nombre de cartes.
        difficulty: 1
      - stem: What will the woman do on Saturday?
        correct: Travel to a professional event
        distractors:
          - Show a house to clients
          - Open a new office
          - Pick up an order
        explanation: >-
          Elle part pour un congrès de l’immobilier. Les cartes seront à retirer dès demain.
        difficulty: 2
      - stem: What does the man offer to do?
        correct: Give her order priority
        distractors:
          - Refund her payment
          - Deliver the cards in person
          - Redesign her logo
        explanation: >-
          **Move to the front of the line** signifie « faire passer en premier ». Elle viendra chercher les cartes elle-même.
        difficulty: 2
  - id: toeic-2-p3-11
    script: |
      M: Hi, I've just moved to the area, and I'd like to open a checking account. My landlord recommended this bank.
      W: Glad to hear it. Here are the four accounts we offer. How do you expect to use yours?
      M: Well, I'm a photographer, and I'm abroad about half the year. My last bank charged me every time I used my card in another country. That's what I want to avoid.
      W: Then this one's clearly the best for you. I can open it today if you have something that shows your new address.
      M: I have my lease in the car. I'll go and get it.
    passage: |
      | Account | Main benefit | Monthly fee |
      | --- | --- | --- |
      | Basic | Online banking | $0 |
      | Plus | Free checks | $5 |
      | Voyager | No foreign fees | $9 |
      | Premier | Personal adviser | $15 |
    questions:
      - stem: How did the man hear about the bank?
        correct: From his landlord
        distractors:
          - From an advertisement
          - From a coworker
          - From a travel Web site
        explanation: >-
          Son propriétaire la lui a recommandée. Il voyage beaucoup, mais ne cite aucun site.
        difficulty: 1
      - stem: Look at the graphic. How much will the man most likely pay each month?
        correct: '$9'
        distractors:
          - '$0'
          - '$5'
          - '$15'
        explanation: >-
          Il veut éviter les frais à l’étranger : c’est le compte Voyager. Le compte gratuit n’offre pas cet avantage.
        difficulty: 2
      - stem: Why will the man go to his car?
        correct: To get proof of residence
        distractors:
          - To look for his bank card
          - To pay for parking
          - To fetch a camera
        explanation: >-
          Son bail servira de justificatif de domicile. Sa carte n’est évoquée qu’à propos de son ancienne banque.
        difficulty: 2
  - id: toeic-2-p3-12
    script: |
      W: Leo, I need a favor. My car's making a strange noise, and the garage can only look at it right after lunch. Could you take my two o'clock showing? I'll be back for the last one.
      M: Sure, I'm just doing paperwork today. Is there anything I should know?
      W: The client works from home, so be sure to point out how quiet the street is. He's already turned down two places because of traffic noise.
      M: Got it. Do the owners know we're coming?
      W: Yes, but they'll be out. I'll text you the code for the alarm.
    passage: |
      | Time | Property | Client |
      | --- | --- | --- |
      | 10:00 | Elm Court | Mr. Diaz |
      | 11:30 | Harbor Lofts | Ms. Chen |
      | 2:00 | Mill Lane | Mr. Novak |
      | 4:00 | Park Terrace | Ms. Burke |
    questions:
      - stem: Why does the woman need help?
        correct: Her vehicle needs attention.
        distractors:
          - She has too much paperwork.
          - She has a lunch with a client.
          - She is feeling unwell.
        explanation: >-
          Elle doit conduire sa voiture au garage. C’est Leo qui a de la paperasse.
        difficulty: 1
      - stem: Look at the graphic. Which property will the man show?
        correct: Mill Lane
        distractors:
          - Elm Court
          - Harbor Lofts
          - Park Terrace
        explanation: >-
          Il assure la visite de 14 h, à Mill Lane. Elle sera de retour pour la dernière, à Park Terrace.
        difficulty: 1
      - stem: What will the woman send the man?
        correct: A security code
        distractors:
          - Driving directions
          - The owners' phone number
          - A client's file
        explanation: >-
          Elle enverra le code de l’alarme. Les propriétaires sont déjà prévenus.
        difficulty: 2
  - id: toeic-2-p3-13
    script: |
      W: Excuse me, I'm repainting the waiting room at my dental office. I was going to get two cans of this pale green. Will that be enough for about fifty square meters?
      M: What color are the walls now?
      W: Dark brown, unfortunately.
      M: Then you'll need an extra coat to cover it. I'd get one more can. And with this week's promotion, you'll save a bit more that way.
      W: All right, I'll do that. How long does it take to dry? We have patients on Monday.
      M: Only about four hours. Give me a few minutes to mix the color, and I'll bring it to the register.
    passage: |
      | Purchase | Discount |
      | --- | --- |
      | 1 can of paint | 5% |
      | 2 cans | 10% |
      | 3 cans | 15% |
      | 4 or more cans | 25% |
    questions:
      - stem: Where does the woman work?
        correct: At a dental practice
        distractors:
          - At a hardware store
          - At an art gallery
          - At a design firm
        explanation: >-
          Elle dit **my dental office**. Le magasin est le lieu de travail de l’homme.
        difficulty: 1
      - stem: Look at the graphic. What discount will the woman receive?
        correct: '15%'
        distractors:
          - '5%'
          - '10%'
          - '25%'
        explanation: >-
          Deux pots prévus plus un font trois pots, soit 15 %. Les 10 % correspondent à son intention de départ.
        difficulty: 3
      - stem: What will the man do next?
        correct: Prepare a product
        distractors:
          - Measure a room
          - Check the stockroom
          - Schedule an appointment
        explanation: >-
          Il va mélanger la teinte. La surface a déjà été donnée par la cliente.
        difficulty: 2
