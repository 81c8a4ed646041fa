exam: TOEIC
part: '4'
collection: toeic-2
groups:
  - id: toeic-2-p4-01
    intro: announcement
    script: |
      M: Attention, passengers waiting for Flight two sixteen to Vancouver. We've had to switch to a smaller aircraft this evening, and as a result, we have more passengers than seats. We're looking for three volunteers to take tomorrow's seven A.M. flight instead. Each will receive a night at the airport hotel and a four hundred dollar voucher for future travel. If your plans are flexible, please come and see me at the desk. Everyone else, please note that seat assignments have changed. Check the screen beside the gate for your new seat number before we begin boarding in about twenty minutes.
    questions:
      - stem: What has caused a problem?
        correct: A change of airplane
        distractors:
          - A storm in Vancouver
          - A late crew
          - A computer failure
        explanation: >-
          L’appareil a été remplacé par un plus petit. La météo n’est jamais évoquée.
        difficulty: 2
      - stem: What will volunteers receive?
        correct: Overnight accommodations
        distractors:
          - A first-class seat
          - A cash refund
          - A restaurant voucher
        explanation: >-
          Ils auront une nuit d’hôtel. Le bon de 400 $ vaut pour un voyage, pas pour un repas ni en espèces.
        difficulty: 2
      - stem: What should the other passengers do?
        correct: Look at a display
        distractors:
          - Go to a different gate
          - Check their large bags
          - Line up at the desk
        explanation: >-
          Ils doivent consulter l’écran. Seuls les volontaires vont au comptoir.
        difficulty: 2
  - id: toeic-2-p4-02
    intro: telephone message
    script: |
      W: Hi, Martin, it's Celeste from the art department. I've just seen your note about the cover for the June issue. I agree that the picture of the lighthouse is stronger than the one we chose last week. The problem is that it belongs to an agency, and they're asking two thousand dollars for it. I know you have the final say, but we've already paid for the other one. If you really want a lighthouse, our staff photographer lives on the coast and could take something similar this weekend. Let me know by five, so that I can catch her before she leaves.
    questions:
      - stem: Where does the speaker most likely work?
        correct: At a magazine
        distractors:
          - At a photo agency
          - At an art museum
          - At a tourist office
        explanation: >-
          **The cover for the June issue** désigne un magazine. L’agence est le vendeur de la photo.
        difficulty: 2
      - stem: What does the speaker imply when she says, "we've already paid for the other one"?
        correct: She thinks an expense is unnecessary.
        distractors:
          - She was billed twice by mistake.
          - She expects a delivery soon.
          - She wants to be reimbursed.
        explanation: >-
          Elle juge inutile de payer 2 000 $ pour une seconde image. Il n’y a aucune erreur de facturation.
        difficulty: 3
      - stem: What does the speaker suggest?
        correct: Having an employee take a picture
        distractors:
          - Negotiating a lower price with an agency
          - Delaying the June issue
          - Spending a weekend away
        explanation: >-
          La photographe de la rédaction pourrait faire une image semblable. Elle ne propose pas de négocier.
        difficulty: 2
  - id: toeic-2-p4-03
    intro: excerpt from a meeting
    script: |
      M: Okay, everyone, a few things before we open for dinner. As you know, today's the first day of our autumn menu. The chef has put out a sample of each new dish, and I want you to taste them all so that you can describe them to customers. Be aware that the pumpkin soup contains nuts. That isn't printed on the menu, so you must mention it whenever someone orders it. Also, there's a concert at the arena at eight, which means a lot of people will be in a hurry. If they're going, suggest the fish, because it's the quickest to prepare.
    questions:
      - stem: Who most likely are the listeners?
        correct: Restaurant servers
        distractors:
          - Food critics
          - Concert organizers
          - Cooking school students
        explanation: >-
          Ils décrivent les plats aux clients et prennent les commandes. Ils goûtent pour mieux conseiller, pas pour juger.
        difficulty: 1
      - stem: What must the listeners tell customers about?
        correct: An ingredient
        distractors:
          - A price increase
          - A sold-out dish
          - A new closing time
        explanation: >-
          Il faut signaler les fruits à coque dans la soupe. Aucun plat n’est épuisé.
        difficulty: 2
      - stem: Why should the listeners recommend the fish?
        correct: It can be served quickly.
        distractors:
          - It is the chef's specialty.
          - It was caught locally.
          - It is the cheapest main course.
        explanation: >-
          Les spectateurs seront pressés et c’est le plat le plus rapide. Son prix n’est pas indiqué.
        difficulty: 2
  - id: toeic-2-p4-04
    intro: advertisement
    script: |
      W: Moving to a smaller home? Running out of room at the office? At Keystone Storage, we have clean, dry units in twelve different sizes, and you can get to your belongings seven days a week. Readers of the Daily Courier have voted us the city's most trusted storage company three years in a row. And now we've made things even easier. Starting this month, we'll send a van and two movers to collect your items for free. Not sure how much space you need? Visit our Web site and list what you'd like to store, and our calculator will recommend the right unit.
    questions:
      - stem: What has Keystone Storage been recognized for?
        correct: Being trustworthy
        distractors:
          - Having the lowest prices
          - Protecting the environment
          - Growing rapidly
        explanation: >-
          Les lecteurs l’ont élue **most trusted**. Rien n’est dit sur ses tarifs.
        difficulty: 2
      - stem: What has the company recently introduced?
        correct: A complimentary pickup service
        distractors:
          - Weekend opening hours
          - Larger units
          - Office rentals
        explanation: >-
          Depuis ce mois-ci, l’enlèvement est gratuit. L’accès sept jours sur sept n’est pas présenté comme nouveau.
        difficulty: 2
      - stem: What can listeners do on the Web site?
        correct: Get a size estimate
        distractors:
          - Vote in a contest
          - Read customer reviews
          - Sell unwanted items
        explanation: >-
          Un calculateur indique la taille de box nécessaire. Le vote était celui des lecteurs d’un journal.
        difficulty: 2
  - id: toeic-2-p4-05
    intro: talk
    script: |
      M: Welcome to your first day at Ardent Bank. This morning, we'll focus on something every teller must be able to do, which is recognizing counterfeit money. We do have machines that check bills, of course. But machines break down. So in front of each of you is an envelope with ten bills in it, and two of them are fake. I'd like you to work with the person next to you and try to find them, using only your eyes and your fingers. You have five minutes. After that, our head of security, Ms. Varga, will show you what she looks for.
    questions:
      - stem: Who are the listeners?
        correct: Newly hired employees
        distractors:
          - Security equipment vendors
          - Bank customers
          - Police officers
        explanation: >-
          C’est leur premier jour comme guichetiers. La sécurité est le domaine de Ms. Varga.
        difficulty: 1
      - stem: Why does the speaker say, "But machines break down"?
        correct: To stress the importance of a skill
        distractors:
          - To complain about a supplier
          - To request new equipment
          - To apologize for a late start
        explanation: >-
          Il justifie l’exercice : il faut savoir repérer un faux sans machine. Il ne réclame pas de matériel.
        difficulty: 3
      - stem: What will the listeners do next?
        correct: Work in pairs
        distractors:
          - Watch a demonstration
          - Tour the building
          - Address some envelopes
        explanation: >-
          Chacun travaille avec son voisin. La démonstration de Ms. Varga viendra après.
        difficulty: 2
  - id: toeic-2-p4-06
    intro: broadcast
    script: |
      W: You're listening to Money Matters. Today we're talking about buying your first home. Most people save carefully for the down payment, but they forget about all the other costs, such as legal fees, inspections, and moving. My guest, Daniel Whitcombe, has been helping first-time buyers for over twenty years, and he's just created a free checklist that covers every one of those expenses. You'll find it on our station's Web site. In the second half of the show, Daniel will be answering your questions live, so start calling now. The lines fill up fast. But first, a short word from our sponsors.
    questions:
      - stem: According to the speaker, what mistake do many people make?
        correct: They overlook some expenses.
        distractors:
          - They save too little for a down payment.
          - They choose the wrong lawyer.
          - They move too often.
        explanation: >-
          Ils oublient les frais annexes. L’apport, lui, est soigneusement épargné.
        difficulty: 2
      - stem: What has Mr. Whitcombe recently done?
        correct: Developed a resource for buyers
        distractors:
          - Purchased his first home
          - Started a radio station
          - Retired from his job
        explanation: >-
          Il vient de créer une liste de contrôle gratuite. Ce sont ses clients qui achètent pour la première fois.
        difficulty: 2
      - stem: What are the listeners encouraged to do?
        correct: Phone the program
        distractors:
          - Become sponsors
          - Attend a seminar
          - Schedule an inspection
        explanation: >-
          **Start calling now** invite à téléphoner. Les sponsors ne sont cités que pour la publicité.
        difficulty: 1
  - id: toeic-2-p4-07
    intro: telephone message
    script: |
      M: Hello, this message is for Ms. Fontaine. I'm calling from the Harborview Hotel, where you stayed last night. After you checked out, one of our housekeepers found a tablet computer in the drawer of the bedside table. We're keeping it in our safe. We can send it by courier, although we'd have to charge you for the shipping. However, I see that you have another reservation with us on the twenty-third, so if you can manage without it until then, we'd be happy to hold it for you. Please call the front desk and tell us which you'd prefer.
    questions:
      - stem: Why is the speaker calling?
        correct: An item was left behind.
        distractors:
          - A bill has not been paid.
          - A reservation was canceled.
          - A package has been delivered.
        explanation: >-
          Une tablette a été oubliée dans la chambre. Le coursier n’est qu’une solution possible.
        difficulty: 1
      - stem: What does the speaker say would involve a fee?
        correct: Using a delivery service
        distractors:
          - Using the hotel safe
          - Checking out late
          - Changing a booking
        explanation: >-
          Les frais d’envoi seraient facturés. Garder l’objet au coffre est proposé sans frais.
        difficulty: 2
      - stem: What is indicated about Ms. Fontaine?
        correct: She plans to return to the hotel.
        distractors:
          - She sells computers.
          - She complained about housekeeping.
          - She lives near the harbor.
        explanation: >-
          Elle a une autre réservation le 23. Le personnel de ménage a trouvé l’objet, sans qu’il y ait de plainte.
        difficulty: 2
  - id: toeic-2-p4-08
    intro: speech
    script: |
      W: Thank you so much for this award. When I opened my first clothing shop fifteen years ago, I never imagined being named Retailer of the Year. People often ask why we began repairing clothes as well as selling them. They assume it must hurt our sales. Well, we opened six new stores last year. It turns out that when you fix someone's favorite coat, you have a customer for life. I'd like to thank our tailors, who do that work so beautifully. And I'm pleased to announce that the prize money will pay for sewing classes at three local high schools.
    questions:
      - stem: Where is the speech most likely being given?
        correct: At an awards ceremony
        distractors:
          - At a store opening
          - At a school graduation
          - At a fashion show
        explanation: >-
          Elle remercie pour un prix. Les ouvertures de magasins datent de l’an dernier.
        difficulty: 1
      - stem: What does the speaker imply when she says, "we opened six new stores last year"?
        correct: A common belief is mistaken.
        distractors:
          - Her company grew too quickly.
          - She needs to hire more tailors.
          - She has been too busy to sew.
        explanation: >-
          Elle réfute l’idée que réparer nuirait aux ventes. Cette croissance est une preuve de succès, pas un regret.
        difficulty: 3
      - stem: How will some money be used?
        correct: To fund lessons for students
        distractors:
          - To give employees a bonus
          - To renovate her first shop
          - To buy winter coats
        explanation: >-
          Le prix financera des cours de couture dans des lycées. Les tailleurs sont remerciés, sans prime annoncée.
        difficulty: 2
  - id: toeic-2-p4-09
    intro: tour information
    script: |
      M: Good evening, everyone. I hope you enjoyed the caves today. Before you go in to dinner, I have an update. I've just checked the forecast, and strong winds are expected tomorrow, so the boats won't be running on the lake. We're going to swap tomorrow's trip with Wednesday's. Thursday stays the same. The bus will leave at eight thirty as usual. We'll be climbing a lot of old stone steps, so please wear comfortable shoes. And one more thing. The hotel is preparing packed lunches for us, so tell the receptionist tonight what kind of sandwich you'd like.
    passage: |
      | Day | Destination |
      | --- | --- |
      | Monday | Silver Caves |
      | Tuesday | Lake Orin |
      | Wednesday | Vell Castle |
      | Thursday | Mount Arra |
    questions:
      - stem: Why has a schedule been changed?
        correct: Poor weather is expected.
        distractors:
          - A bus needs repairs.
          - A site is fully booked.
          - A guide is unavailable.
        explanation: >-
          Un vent fort est annoncé. Le bus, lui, partira comme d’habitude.
        difficulty: 1
      - stem: Look at the graphic. Where will the listeners go tomorrow?
        correct: Vell Castle
        distractors:
          - Lake Orin
          - Silver Caves
          - Mount Arra
        explanation: >-
          La sortie de demain est échangée avec celle du mercredi, le château. Le lac était le programme initial.
        difficulty: 2
      - stem: What should the listeners do tonight?
        correct: Make a meal selection
        distractors:
          - Pack their suitcases
          - Pay the receptionist
          - Buy some walking shoes
        explanation: >-
          Ils doivent choisir leur sandwich. **Packed lunches** désigne des paniers-repas, pas des bagages.
        difficulty: 2
  - id: toeic-2-p4-10
    intro: excerpt from a meeting
    script: |
      W: Let's turn to returns from our online store. This table shows why customers sent clothes back last quarter. We've already dealt with the top reason by adding a measuring guide to every page, and it seems to be helping. So today, I'd like to concentrate on the second most common one. I believe the cause is the lighting in the room where we photograph our products. I've invited a consultant, Emil Strand, to look at it on Friday and tell us what equipment we need. Before he comes, please send me a list of the items that have drawn the most complaints in your department.
    passage: |
      | Reason for return | Share |
      | --- | --- |
      | Wrong size | 42% |
      | Color not as shown | 27% |
      | Late delivery | 19% |
      | Damaged | 12% |
    questions:
      - stem: What has the company already done?
        correct: Added information to its Web site
        distractors:
          - Changed its delivery company
          - Bought new cameras
          - Shortened its return period
        explanation: >-
          Un guide des tailles figure désormais sur chaque page. Le matériel photo reste à choisir.
        difficulty: 2
      - stem: Look at the graphic. Which figure does the speaker want to focus on?
        correct: '27%'
        distractors:
          - '42%'
          - '19%'
          - '12%'
        explanation: >-
          Elle vise le deuxième motif, la couleur. Le premier, à 42 %, est déjà traité.
        difficulty: 2
      - stem: What are the listeners asked to do?
        correct: Identify problem products
        distractors:
          - Interview a consultant
          - Take some photographs
          - Reply to customer complaints
        explanation: >-
          Ils doivent lister les articles les plus critiqués. Il ne s’agit pas de répondre aux clients.
        difficulty: 2
