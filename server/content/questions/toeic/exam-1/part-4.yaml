exam: TOEIC
part: '4'
collection: toeic-1
groups:
  - id: toeic-1-p4-01
    intro: announcement
    script: |
      W: Good evening, Fairmont Market shoppers. The time is now eight forty-five, and the store will be closing in fifteen minutes. Before you head to the registers, why not stop by our bakery? All bread and pastries made this morning are now half price. And please note that starting next Monday, our main parking lot will be closed for three days while it's being repaved. During that time, you're welcome to leave your car behind the public library, just across the street. Our staff will be happy to carry your groceries over for you. Thank you for shopping with us.
    questions:
      - stem: Where is the announcement being made?
        correct: In a supermarket
        distractors:
          - In a public library
          - In a restaurant
          - In a parking garage
        explanation: >-
          **Shoppers**, **registers** et **groceries** désignent un supermarché. La bibliothèque prête seulement son parking.
        difficulty: 1
      - stem: What is being discounted?
        correct: Baked goods
        distractors:
          - Fresh vegetables
          - Books
          - Cleaning products
        explanation: >-
          Pains et viennoiseries, à moitié prix, sont des **baked goods**. Aucun autre rayon n’est en promotion.
        difficulty: 1
      - stem: What will happen next Monday?
        correct: Some maintenance will begin.
        distractors:
          - The store will be closed.
          - A new branch will open.
          - Parking fees will rise.
        explanation: >-
          Le parking va être refait (**repaved**). C’est lui qui ferme trois jours, pas le magasin.
        difficulty: 2
  - id: toeic-1-p4-02
    intro: telephone message
    script: |
      M: Hello, Ms. Duarte. This is Colin from Westgate Realty. I know you were disappointed to miss out on the apartment on Birch Street, so I wanted to tell you that another one has just become available in the same building. It's on the top floor, and unlike the first one, it comes fully furnished. The rent is still within your budget. I can show it to you tomorrow at noon or at five. Now, I haven't advertised it yet, but the last one was taken in a day. You have my cell phone number, and I'll be available until nine tonight.
    questions:
      - stem: What is the purpose of the call?
        correct: To describe a rental opportunity
        distractors:
          - To announce a rent increase
          - To cancel a viewing
          - To confirm a furniture order
        explanation: >-
          Un appartement vient de se libérer et il le présente. Le loyer est cité pour dire qu’il reste dans le budget.
        difficulty: 1
      - stem: How is the apartment different from an earlier one?
        correct: It includes furniture.
        distractors:
          - It is in another building.
          - It has an extra bedroom.
          - It is cheaper.
        explanation: >-
          **Unlike the first one, it comes fully furnished** : il est meublé. L’immeuble, lui, est le même.
        difficulty: 2
      - stem: Why does the speaker say, "the last one was taken in a day"?
        correct: To encourage a quick response
        distractors:
          - To apologize for an error
          - To praise a coworker
          - To justify a price
        explanation: >-
          Il laisse entendre que ce logement partira vite aussi. Ne pas avoir publié l’annonce est un choix, pas une erreur.
        difficulty: 3
  - id: toeic-1-p4-03
    intro: excerpt from a meeting
    script: |
      W: Before you start your shifts, I'd like to share some feedback from our online reviews. Guests love the rooms, and they think the breakfast is excellent. But many of them say they waited too long at the front desk when they were leaving. So next week, we're installing two self-service kiosks in the lobby. Guests will be able to view their bill, pay, and return their key cards in under a minute. Some of them will need help at first, so I want all of you to know how the machines work. Please put your name down for one of Thursday's demonstrations.
    questions:
      - stem: What have guests complained about?
        correct: Slow checkouts
        distractors:
          - Noisy rooms
          - Limited breakfast options
          - Billing errors
        explanation: >-
          Ils attendent trop à la réception au moment de partir. La facture n’est citée que comme fonction des bornes.
        difficulty: 2
      - stem: What will happen next week?
        correct: Equipment will be set up.
        distractors:
          - More receptionists will be hired.
          - The lobby will be painted.
          - A Web site will launch.
        explanation: >-
          Deux bornes seront installées dans le hall. Aucune embauche n’est annoncée.
        difficulty: 1
      - stem: What are the listeners asked to do?
        correct: Sign up for training
        distractors:
          - Reply to online reviews
          - Return their key cards
          - Work an extra shift
        explanation: >-
          **Put your name down** signifie « s’inscrire », ici à une démonstration. Ce sont les clients qui rendent les cartes.
        difficulty: 2
  - id: toeic-1-p4-04
    intro: advertisement
    script: |
      M: Do you run a small business? Are you spending your evenings sorting through receipts when you could be with your family? Then try Tallybook. Simply take a picture of any receipt or invoice, and Tallybook records it, files it, and updates your accounts. And we're the only service of our kind that lets you speak to a qualified accountant at any hour, day or night, at no extra cost. More than ten thousand shop owners have already made the switch. Sign up on our Web site before the end of March, and you'll pay nothing for your first three months.
    questions:
      - stem: What is being advertised?
        correct: A bookkeeping service
        distractors:
          - A photography course
          - A small business loan
          - A line of filing cabinets
        explanation: >-
          Tallybook enregistre les factures et tient les comptes. La photo n’est qu’un moyen de saisie.
        difficulty: 1
      - stem: According to the speaker, what makes Tallybook unique?
        correct: Its round-the-clock advice
        distractors:
          - Its many customers
          - Its family ownership
          - Its low monthly price
        explanation: >-
          **The only service** introduit l’accès à un comptable jour et nuit. Les dix mille clients ne sont pas présentés comme une exclusivité.
        difficulty: 2
      - stem: What is offered to those who register by the end of March?
        correct: A free period of use
        distractors:
          - A discounted scanner
          - A personal office visit
          - A gift card
        explanation: >-
          Les trois premiers mois sont gratuits. Aucun matériel n’est proposé.
        difficulty: 1
  - id: toeic-1-p4-05
    intro: tour information
    script: |
      W: Welcome aboard, everyone. My name is Rosa, and I'll be your guide on this afternoon's river cruise. Normally we'd head north toward the castle first, but a rowing race is taking place there until three, so we'll begin with the old harbor district instead. The brick buildings you'll see there were once used to store tea and spices, and today they're home to some of the city's best art galleries. We'll stop there for forty minutes so that you can look around. Please hold on to your ticket when you get off, because you'll need to show it to get back on the boat.
    questions:
      - stem: Why has the route been changed?
        correct: A sports event is under way.
        distractors:
          - A castle is closed for repairs.
          - The water level is low.
          - The boat left late.
        explanation: >-
          Une course d’aviron occupe le nord de la rivière. Le château n’est pas fermé : il sera vu plus tard.
        difficulty: 2
      - stem: What does the speaker say about some buildings?
        correct: They used to be warehouses.
        distractors:
          - They will soon be torn down.
          - They are now tea shops.
          - They were designed by artists.
        explanation: >-
          **Once used to store** décrit d’anciens entrepôts. Ils abritent aujourd’hui des galeries, pas des salons de thé.
        difficulty: 2
      - stem: What are the listeners told to do?
        correct: Keep their tickets
        distractors:
          - Stay with the guide
          - Remain in their seats
          - Wear life jackets
        explanation: >-
          **Hold on to** signifie « conserver ». Ils pourront se promener pendant l’escale, sans consigne de suivre la guide.
        difficulty: 1
  - id: toeic-1-p4-06
    intro: introduction
    script: |
      M: Thank you all for coming to Larkin Books this evening. Our guest, Amara Nwosu, spent twenty years as an investment banker before she left finance to open a tiny restaurant in her hometown. Her new book, Twelve Tables, is an honest and very funny account of that first year. Ms. Nwosu will read a chapter and then take your questions. Afterward, she'll be signing copies at the table by the stairs. I know many of you were planning to buy the book on your way out, but I should mention that we have only thirty copies. The register is open now.
    questions:
      - stem: What is Ms. Nwosu's book about?
        correct: Starting a restaurant
        distractors:
          - Investing for retirement
          - Traveling on a budget
          - The history of a small town
        explanation: >-
          Le livre raconte la première année de son restaurant. La finance est son ancien métier.
        difficulty: 2
      - stem: What will Ms. Nwosu do first?
        correct: Read aloud
        distractors:
          - Sign some books
          - Answer questions
          - Prepare a dish
        explanation: >-
          Elle lira un chapitre avant les questions. Les dédicaces viennent ensuite (**afterward**).
        difficulty: 1
      - stem: What does the speaker imply when he says, "we have only thirty copies"?
        correct: Listeners should buy the book soon.
        distractors:
          - Listeners will have to share handouts.
          - The book has sold poorly.
          - The event will end early.
        explanation: >-
          Le stock est limité et la caisse déjà ouverte : mieux vaut ne pas attendre la sortie. **Copies** désigne des exemplaires du livre, pas des photocopies.
        difficulty: 3
  - id: toeic-1-p4-07
    intro: broadcast
    script: |
      W: In local business news, Stellan Outdoor has announced that it will move into the former Grand Theater on Union Avenue, which has stood empty for nearly a decade. The company, which until now has sold its tents and hiking gear only online, says customers have been asking for a place to try products before buying them. The building's famous painted ceiling will be preserved, and the stage will be turned into a climbing wall. The store is expected to create sixty jobs. After the weather forecast, I'll be talking with Mayor Ellis about what this means for the downtown area.
    questions:
      - stem: What is the report mainly about?
        correct: A company's first physical store
        distractors:
          - The reopening of a theater
          - A new hiking trail
          - A city election
        explanation: >-
          L’entreprise ne vendait qu’en ligne et ouvre un magasin. Le théâtre change d’usage : il n’accueillera pas de pièces.
        difficulty: 2
      - stem: What does the speaker say about the building?
        correct: An original feature will be kept.
        distractors:
          - Its ceiling will have to be replaced.
          - It was built ten years ago.
          - It belongs to the city.
        explanation: >-
          Le plafond peint sera conservé (**preserved**). La décennie est la durée pendant laquelle le lieu est resté vide.
        difficulty: 2
      - stem: What will the listeners hear next?
        correct: A weather report
        distractors:
          - An interview with the mayor
          - A traffic update
          - Some music
        explanation: >-
          L’entretien avec le maire aura lieu **after the weather forecast** : la météo passe donc d’abord.
        difficulty: 2
  - id: toeic-1-p4-08
    intro: recorded message
    script: |
      M: You've reached the Oakfield branch of Meridian Savings. Our office is closed this week while we repair damage caused by a burst water pipe. We expect to reopen on Monday, June ninth. The cash machines outside the building are operating as usual, and all other services are available at our Harbor Street branch. If you had an appointment with one of our loan advisers, it will take place at the scheduled time, but by video. A link has been sent to your e-mail address. To report a lost or stolen card, please press one now, and you'll be connected to an agent.
    questions:
      - stem: Why is the branch closed?
        correct: It has had a plumbing problem.
        distractors:
          - Its staff are attending a course.
          - It is moving to Harbor Street.
          - There is a holiday.
        explanation: >-
          **A burst water pipe** est une canalisation rompue. Harbor Street est une autre agence, pas une nouvelle adresse.
        difficulty: 2
      - stem: What does the speaker say about appointments?
        correct: They will be held online.
        distractors:
          - They have been postponed a week.
          - They must be confirmed.
          - They will be shorter.
        explanation: >-
          Ils auront lieu en visioconférence. L’horaire est maintenu (**at the scheduled time**), donc pas de report.
        difficulty: 2
      - stem: Why would a listener press 1?
        correct: To report a missing card
        distractors:
          - To hear the message again
          - To apply for a loan
          - To get directions
        explanation: >-
          **Lost or stolen** est reformulé par **missing**. Les prêts concernent les rendez-vous, pas cette touche.
        difficulty: 1
  - id: toeic-1-p4-09
    intro: telephone message
    script: |
      W: Hi, this is Joanne Pike from Delmar Publishing. I'm calling about the lunch you're catering for us on Thursday, when we welcome our new sales representatives. I've just gone through their registration forms, and quite a few of them don't eat bread. Let's leave the sandwiches as they are, but could you double the number of salads? Everything else on the order is fine. Also, our front entrance will be blocked that morning because the windows are being washed, so please ask your driver to come to the loading area behind the building. I'll meet him there at eleven thirty.
    passage: |
      | Item | Quantity |
      | --- | --- |
      | Sandwich trays | 6 |
      | Salad bowls | 4 |
      | Fruit platters | 3 |
      | Coffee pots | 5 |
    questions:
      - stem: What event is taking place on Thursday?
        correct: A welcome for new staff
        distractors:
          - A book launch
          - A shareholder meeting
          - A cooking contest
        explanation: >-
          Le déjeuner accueille les nouveaux commerciaux. L’entreprise est un éditeur, mais aucun lancement n’est cité.
        difficulty: 2
      - stem: Look at the graphic. Which quantity will change?
        correct: '4'
        distractors:
          - '6'
          - '3'
          - '5'
        explanation: >-
          Elle veut doubler les salades, commandées au nombre de 4. Les 6 plateaux de sandwichs restent tels quels.
        difficulty: 2
      - stem: What should the driver do?
        correct: Use a rear entrance
        distractors:
          - Arrive an hour earlier
          - Bring an invoice
          - Fill out a registration form
        explanation: >-
          Il doit passer **behind the building**, l’entrée principale étant bloquée. Elle ne demande pas d’avancer la livraison.
        difficulty: 2
  - id: toeic-1-p4-10
    intro: announcement
    script: |
      M: Good morning, and welcome to the tenth annual conference for independent travel agents. I'm delighted to say that with over four hundred people here, this is our largest gathering so far. Before we begin, there's one change to your program. The speaker who was due to present at eleven has had a flight delayed, so that session will now be held at four thirty. You can use the free hour to visit the exhibitors in the main hall. And while you're there, leave your business card in the bowl at the information desk. One lucky person will win a weekend in Prague.
    passage: |
      | Time | Session | Speaker |
      | --- | --- | --- |
      | 9:30 | Pricing Your Tours | Ian Brandt |
      | 11:00 | Using Social Media | Lucia Ferro |
      | 1:30 | Green Travel | Hana Mori |
      | 3:00 | Handling Complaints | Paul Osei |
    questions:
      - stem: What does the speaker say about this year's conference?
        correct: It has record attendance.
        distractors:
          - It is in a new location.
          - It will last an additional day.
          - It is being filmed.
        explanation: >-
          **Our largest gathering so far** indique une fréquentation record. Prague est le lot à gagner, pas le lieu du congrès.
        difficulty: 2
      - stem: Look at the graphic. Whose session has been rescheduled?
        correct: Lucia Ferro's
        distractors:
          - Ian Brandt's
          - Hana Mori's
          - Paul Osei's
        explanation: >-
          La séance déplacée était prévue à 11 h, celle de Lucia Ferro. Ne confonds pas le nouvel horaire, 4:30, avec celui de Hana Mori, 1:30.
        difficulty: 2
      - stem: Why should listeners leave a business card?
        correct: To enter a prize drawing
        distractors:
          - To receive the presentation slides
          - To reserve a booth
          - To join a mailing list
        explanation: >-
          Une personne gagnera un week-end : c’est un tirage au sort. Aucune liste de diffusion n’est mentionnée.
        difficulty: 2
