exam: TOEIC
part: '7'
collection: toeic-4
groups:
  - id: toeic-4-p7-01
    passage: |
      **NOTICE TO PATIENTS**

      Beginning August 1, blood tests at Riverbend Health Center will be performed in Room 104, on the ground floor, instead of on the third floor. No appointment is needed. Simply take a numbered ticket from the machine by the door. Waiting times are generally shortest after 2 P.M. Results will continue to be posted to your online account within two business days.
    questions:
      - stem: 'What is the purpose of the notice?'
        correct: 'To announce a change of location'
        distractors:
          - 'To introduce a new test'
          - 'To explain a fee'
          - 'To extend opening hours'
        explanation: >-
          Les prises de sang changent de salle. Aucun nouvel examen n’est proposé.
        difficulty: 1
      - stem: 'What is suggested about the testing service?'
        correct: 'It is busier in the morning.'
        distractors:
          - 'It requires an appointment.'
          - 'It closes at 2 P.M.'
          - 'It now provides results more quickly.'
        explanation: >-
          L’attente est plus courte après 14 h. **Continue** montre que le délai des résultats ne change pas.
        difficulty: 2
  - id: toeic-4-p7-02
    passage: |
      **Rosa Medina (7:42 A.M.)** Jim, the concrete truck is here, but the gate on Alder Street is locked.
      **Jim Novak (7:44 A.M.)** Already? It wasn't due until 8:30. I have the key, and I'm still twenty minutes away.
      **Rosa Medina (7:45 A.M.)** The driver says he can't wait that long. Could he come in through the back?
      **Jim Novak (7:46 A.M.)** The ground's too soft there for a full truck. Try the security guard next door. I left a spare with him.
      **Rosa Medina (7:51 A.M.)** We're in business.
      **Jim Novak (7:52 A.M.)** Great. Start with the garage floor.
    questions:
      - stem: 'What is indicated about the truck?'
        correct: 'It arrived early.'
        distractors:
          - 'It is stuck in soft ground.'
          - 'It is at the wrong address.'
          - 'It is only half full.'
        explanation: >-
          Prévu à 8 h 30, il est là à 7 h 42. Le sol meuble n’est qu’un risque évité.
        difficulty: 1
      - stem: 'At 7:51 A.M., what does Ms. Medina mean when she writes, "We''re in business"?'
        correct: 'She has obtained a key.'
        distractors:
          - 'She has signed a new contract.'
          - 'She has finished the floor.'
          - 'She has hired a guard.'
        explanation: >-
          L’expression signifie « c’est bon » : le gardien avait le double. Il ne s’agit pas d’un contrat.
        difficulty: 2
  - id: toeic-4-p7-03
    passage: |
      **Used Equipment Auction — Saturday, October 12**

      After forty years, the owners of Dunmore Dairy Farm are retiring. Three tractors, milking machines, and hundreds of hand tools will be sold to the highest bidders, starting at 10 A.M. Items may be inspected on Friday from noon to 5 P.M. Bidders must register with photo identification. All purchases must be removed by October 15; delivery is not offered. The land and animals have already been sold.
    questions:
      - stem: 'Why is the auction being held?'
        correct: 'The owners are ending their careers.'
        distractors:
          - 'The farm is buying new machinery.'
          - 'A charity needs funds.'
          - 'The animals need more space.'
        explanation: >-
          Les propriétaires prennent leur retraite. Ils ne renouvellent pas leur matériel.
        difficulty: 1
      - stem: 'What must buyers do?'
        correct: 'Arrange their own transportation'
        distractors:
          - 'Attend an inspection'
          - 'Pay in cash'
          - 'Bid online'
        explanation: >-
          Aucune livraison n’est proposée. L’inspection est facultative (**may**).
        difficulty: 2
  - id: toeic-4-p7-04
    passage: |
      **To:** Hannah Cole
      **From:** Lumen Skills Institute
      **Subject:** Course PM-210

      Dear Ms. Cole,

      You are enrolled in Project Budgeting, scheduled to begin on September 9. Because the instructor, Raj Mehta, has been asked to oversee an overseas project, the course will now begin on September 23. It will still meet on six consecutive Monday evenings.

      If the new dates suit you, no action is required. Otherwise, you may transfer to the self-paced online version, which costs $80 less, and we will refund the difference. Please tell us by September 2 if you wish to do so.

      As a returning student, you can use your existing card to enter the building.

      Owen Price, Registrar
    questions:
      - stem: 'Why was the e-mail sent?'
        correct: 'To report a postponement'
        distractors:
          - 'To introduce a new instructor'
          - 'To request a payment'
          - 'To confirm a cancellation'
        explanation: >-
          Le cours est décalé de deux semaines. Le formateur n’est pas remplacé.
        difficulty: 1
      - stem: 'What is stated about the online version?'
        correct: 'It is less expensive.'
        distractors:
          - 'It lasts six weeks.'
          - 'It begins on September 2.'
          - 'It is taught from overseas.'
        explanation: >-
          Elle coûte 80 $ de moins. Le 2 septembre est la date limite pour répondre.
        difficulty: 2
      - stem: 'What is suggested about Ms. Cole?'
        correct: 'She has studied at the institute before.'
        distractors:
          - 'She has lost her entry card.'
          - 'She works with Mr. Mehta.'
          - 'She is busy on Mondays.'
        explanation: >-
          **Returning student** indique une ancienne élève. Sa carte reste utilisable.
        difficulty: 2
  - id: toeic-4-p7-05
    passage: |
      **Aerolite 300 Air Purifier: Filter Care**

      Your purifier has two filters. The outer screen traps dust and should be rinsed in warm water every two weeks. Let it dry completely before putting it back. The inner carbon filter must never get wet. Under normal conditions it lasts about a year, though it may wear out sooner in workshops or kitchens.

      When the indicator turns orange, unplug the unit, insert a new carbon filter, restore power, and hold the Reset button for five seconds. Using filters from other manufacturers will void the warranty. Customers who mail us their used filters receive 10 percent off their next order.
    questions:
      - stem: 'What should be done twice a month or so?'
        correct: 'Washing a screen'
        distractors:
          - 'Rinsing the carbon filter'
          - 'Pressing the Reset button'
          - 'Ordering replacement parts'
        explanation: >-
          La grille se rince toutes les deux semaines. Le filtre à charbon ne doit jamais être mouillé.
        difficulty: 2
      - stem: 'What should users do first when the light turns orange?'
        correct: 'Disconnect the power'
        distractors:
          - 'Hold down a button'
          - 'Contact the manufacturer'
          - 'Insert a new filter'
        explanation: >-
          La première étape est **unplug**. Le filtre neuf s’insère ensuite.
        difficulty: 1
      - stem: 'How can customers get a discount?'
        correct: 'By returning old filters'
        distractors:
          - 'By registering a warranty'
          - 'By ordering two filters at once'
          - 'By writing a review'
        explanation: >-
          Il faut renvoyer ses filtres usagés. La garantie est citée pour une autre raison.
        difficulty: 1
  - id: toeic-4-p7-06
    passage: |
      **MEMO**
      **To:** Delivery drivers
      **From:** Celia Marsh, Fleet Manager

      Last quarter, ten of our vans tested RouteWise, a program that adjusts routes as traffic changes. — [1] —. Those vans used 12 percent less fuel than the others and completed their rounds half an hour sooner on average. We will therefore install the program in every vehicle in May. — [2] —.

      The trial did reveal one weakness. — [3] —. The developer has since corrected this by adding vehicle heights to its maps.

      Each driver must attend a one-hour demonstration, which will be paid at the normal rate. — [4] —. Sign up in the break room by April 20.
    questions:
      - stem: 'What is NOT mentioned as a result of the trial?'
        correct: 'Fewer customer complaints'
        distractors:
          - 'Lower consumption of fuel'
          - 'Shorter delivery rounds'
          - 'The discovery of a flaw'
        explanation: >-
          Les réclamations ne sont pas évoquées. Le défaut, lui, est signalé par **weakness**.
        difficulty: 2
      - stem: 'What are drivers told to do?'
        correct: 'Register for a session'
        distractors:
          - 'Install a program themselves'
          - 'Measure their vehicles'
          - 'Submit fuel receipts'
        explanation: >-
          Ils doivent s’inscrire à une démonstration. L’entreprise se charge de l’installation.
        difficulty: 1
      - stem: 'In which position does this sentence best belong? "A few drivers were directed toward bridges too low for their vans."'
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          La phrase détaille **one weakness** et précède sa correction. Le premier paragraphe ne traite que des avantages.
        difficulty: 2
  - id: toeic-4-p7-07
    passage: |
      **Collections Assistant — Whitlock Museum of Textiles**

      The museum seeks an assistant for an eighteen-month project to make its 9,000 fabrics viewable online. The assistant will photograph items, write short descriptions, and repack each piece for storage. The position is funded by a grant from the Orrin Foundation and will not be extended.

      Applicants must have at least one year of experience handling fragile objects. A degree in art history is preferred but not essential, and training on our camera equipment will be provided. Send a résumé and two references by January 30. Finalists will be asked to describe an item from the collection in writing during their interview.
    questions:
      - stem: 'What is indicated about the position?'
        correct: 'It is temporary.'
        distractors:
          - 'It is part-time.'
          - 'It involves travel.'
          - 'It can be done from home.'
        explanation: >-
          Le poste dure dix-huit mois, sans prolongation. C’est la collection qui sera en ligne, pas le travail.
        difficulty: 1
      - stem: 'What is required of applicants?'
        correct: 'Experience with delicate items'
        distractors:
          - 'A degree in art history'
          - 'Their own camera'
          - 'A teaching certificate'
        explanation: >-
          Un an avec des objets fragiles est exigé. Le diplôme est seulement souhaité.
        difficulty: 2
      - stem: 'What will some applicants do at the interview?'
        correct: 'Complete a writing task'
        distractors:
          - 'Photograph a piece of fabric'
          - 'Meet a foundation''s director'
          - 'Give a tour'
        explanation: >-
          Les finalistes décrivent un objet par écrit. La photographie fait partie du poste, pas de l’entretien.
        difficulty: 2
  - id: toeic-4-p7-08
    passage: |
      **Anil Shah (2:05 P.M.)** Several clinics say they can't log in to our appointment software. Is anyone looking into it?
      **Beth Lindgren (2:07 P.M.)** I am. It started right after the one o'clock update. Only customers with older browsers are affected.
      **Anil Shah (2:08 P.M.)** How long will a fix take?
      **Beth Lindgren (2:09 P.M.)** Three hours, with testing. Or I can undo the update in ten minutes.
      **Carlos Vega (2:10 P.M.)** They have waiting rooms full of patients.
      **Beth Lindgren (2:11 P.M.)** Understood. Undoing it now.
      **Anil Shah (2:12 P.M.)** That will remove the new reminder feature. Carlos, weren't you going to show it to Northgate Hospital at four?
      **Carlos Vega (2:13 P.M.)** I can use the test server for that. They won't sign anything before next month anyway.
      **Anil Shah (2:14 P.M.)** Fine. I'll write to the clinics once Beth confirms it's working.
    questions:
      - stem: 'Where do the writers most likely work?'
        correct: 'At a software company'
        distractors:
          - 'At a medical clinic'
          - 'At a hospital pharmacy'
          - 'At an advertising agency'
        explanation: >-
          Ils parlent de **our appointment software**. Les cliniques sont leurs clientes.
        difficulty: 1
      - stem: 'At 2:10 P.M., what does Mr. Vega imply when he writes, "They have waiting rooms full of patients"?'
        correct: 'The quicker option is necessary.'
        distractors:
          - 'The clinics need more staff.'
          - 'He cannot visit a client today.'
          - 'More testing is needed.'
        explanation: >-
          Les cliniques ne peuvent pas attendre trois heures. Il ne juge pas leurs effectifs.
        difficulty: 2
      - stem: 'What is suggested about Northgate Hospital?'
        correct: 'It is a potential customer.'
        distractors:
          - 'It uses an outdated browser.'
          - 'It has canceled a meeting.'
          - 'It reported the problem first.'
        explanation: >-
          Il assiste à une démonstration et n’a pas encore signé. Le rendez-vous est maintenu.
        difficulty: 3
      - stem: 'What will Mr. Shah do?'
        correct: 'Contact affected users'
        distractors:
          - 'Reverse the recent update'
          - 'Give a demonstration'
          - 'Set up a test server'
        explanation: >-
          Il écrira aux cliniques. C’est Beth qui annule la mise à jour.
        difficulty: 1
  - id: toeic-4-p7-09
    passage: |
      **Sheep Find Work at Solar Farm**

      KELBY (May 14) — When Solvane Energy built its solar farm outside Kelby, it underestimated one expense: cutting the grass. — [1] —. Mowers could barely fit beneath the panels, and stones thrown up by the blades sometimes cracked the glass.

      The answer came from neighboring farmer Moira Dunn, who was short of pasture and proposed moving her 400 sheep onto the site. — [2] —. Two years later, Solvane's maintenance costs have fallen by a third. Ms. Dunn, who receives a small annual fee, says that the animals benefit too, as the panels shelter them from sun and rain.

      The arrangement has drawn interest from across the country. — [3] —. Solvane will introduce sheep at three more sites next year. Not every animal is suitable, cautions site manager Ken Abara. — [4] —. "They climbed on the panels and chewed the cables," he recalls.
    questions:
      - stem: 'What is the article mainly about?'
        correct: 'A partnership that benefits both sides'
        distractors:
          - 'A dispute between neighbors'
          - 'A new type of solar panel'
          - 'A decline in sheep farming'
        explanation: >-
          L’entreprise et l’éleveuse y gagnent toutes deux. Aucun conflit n’est évoqué.
        difficulty: 2
      - stem: 'Why did Ms. Dunn make her proposal?'
        correct: 'She needed more grazing land.'
        distractors:
          - 'She was bothered by the mowers'' noise.'
          - 'She wanted cheaper power.'
          - 'She planned to sell her sheep.'
        explanation: >-
          Elle était **short of pasture**. Les tondeuses posaient problème à Solvane, pas à elle.
        difficulty: 2
      - stem: 'The word "drawn" in paragraph 3 is closest in meaning to'
        correct: 'attracted'
        distractors:
          - 'sketched'
          - 'removed'
          - 'concluded'
        explanation: >-
          **Draw interest** signifie susciter l’intérêt. « Sketched » correspond au sens de dessiner.
        difficulty: 2
      - stem: 'In which position does this sentence best belong? "A trial with goats was abandoned after a week."'
        correct: '[4]'
        distractors:
          - '[1]'
          - '[2]'
          - '[3]'
        explanation: >-
          Les chèvres sont le **they** de la citation finale. Placée plus tôt, la phrase laisserait ce pronom sans référent.
        difficulty: 2
  - id: toeic-4-p7-10
    passage: |
      Dear Ms. Ferreira,

      Thank you for hosting our audit of your packaging plant on November 6. I am pleased to tell you that Tessel Plastics has retained its quality certificate, first awarded six years ago. We were particularly impressed by your employee training records, which were the most thorough we have seen this year.

      One minor matter requires attention. Two of the scales in the mixing room were overdue for calibration. Please have them serviced and send us the technician's report within thirty days. A further visit will not be necessary.

      Your new certificate will be mailed once we receive the report. In the meantime, you may continue to display our logo on your products.

      Sincerely,
      Martin Oyelaran, Meridian Standards Board
    questions:
      - stem: 'What is the main purpose of the letter?'
        correct: 'To give the results of an inspection'
        distractors:
          - 'To schedule a second visit'
          - 'To advertise a training course'
          - 'To order packaging'
        explanation: >-
          La lettre rend compte de l’audit. Une autre visite est déclarée inutile.
        difficulty: 1
      - stem: 'What does Mr. Oyelaran praise?'
        correct: 'The company''s documentation'
        distractors:
          - 'The cleanliness of the mixing room'
          - 'The design of a logo'
          - 'The speed of a technician'
        explanation: >-
          Il salue les **training records**. La salle de mélange fait l’objet d’une réserve.
        difficulty: 2
      - stem: 'What must happen before the certificate is sent?'
        correct: 'Some instruments must be adjusted.'
        distractors:
          - 'A logo must be removed from products.'
          - 'Some employees must be retrained.'
          - 'A fee must be paid.'
        explanation: >-
          Il faut étalonner les balances et en fournir la preuve. Le logo peut rester affiché.
        difficulty: 2
  - id: toeic-4-p7-11
    passage: |
      **Harbor Cold Storage — Monthly Rates**

      | Zone | Suitable for | Per pallet |
      | --- | --- | --- |
      | Cool | Chocolate, wine | $20 |
      | Chilled | Dairy, fresh fruit | $28 |
      | Frozen | Meat, vegetables | $36 |
      | Deep Freeze | Ice cream | $45 |

      All zones are monitored around the clock and have backup generators. Customers who commit to six months or more receive their first month free. Goods may be collected on weekdays from 6 A.M. to 6 P.M. Weekend access can be arranged for a $50 charge per visit.

      ---

      **To:** Harbor Cold Storage
      **From:** Elise Moreau

      Hello,

      My company makes goat cheese and yogurt. Our own storeroom is being enlarged, so we need space for ten pallets from April 1 until the work ends on June 30. Our previous provider lost a whole batch of ours during a power failure, so reliability matters a great deal to us.

      We would pick up stock every Saturday at 7 A.M. on our way to the farmers' market. Could I see the facility next Tuesday before signing?

      Elise Moreau
    questions:
      - stem: 'What is stated about Harbor Cold Storage?'
        correct: 'It is monitored at all times.'
        distractors:
          - 'It delivers goods on weekdays.'
          - 'It has a six-month minimum contract.'
          - 'It sells frozen food.'
        explanation: >-
          **Around the clock** signifie jour et nuit. Les six mois conditionnent seulement une offre.
        difficulty: 1
      - stem: 'Why does Ms. Moreau need storage space?'
        correct: 'Her premises are being expanded.'
        distractors:
          - 'Her refrigerator is broken.'
          - 'She is launching a product.'
          - 'She is moving to a new city.'
        explanation: >-
          Sa réserve est en cours d’agrandissement. La panne a eu lieu chez un ancien prestataire.
        difficulty: 2
      - stem: 'What monthly rate per pallet will Ms. Moreau most likely pay?'
        correct: '$28'
        distractors:
          - '$20'
          - '$36'
          - '$45'
        explanation: >-
          Fromages et yaourts sont des produits laitiers (**dairy**). Le tarif de 20 $ concerne le chocolat et le vin.
        difficulty: 2
      - stem: 'What is suggested about Ms. Moreau?'
        correct: 'She will pay extra for collections.'
        distractors:
          - 'She will receive her first month free.'
          - 'She has used Harbor before.'
          - 'She needs two zones.'
        explanation: >-
          Ses retraits du samedi coûtent 50 $ chacun. Trois mois ne donnent pas droit au mois offert.
        difficulty: 3
      - stem: 'What does Ms. Moreau request?'
        correct: 'A tour'
        distractors:
          - 'A refund'
          - 'A sample contract'
          - 'A list of references'
        explanation: >-
          Elle veut voir les locaux mardi. Elle parle de signer, sans demander de modèle de contrat.
        difficulty: 1
  - id: toeic-4-p7-12
    passage: |
      **To:** Department heads
      **From:** Gordon Ames, Training Office
      **Date:** February 3

      Our Bright Ideas contest returns this year. Any employee of Pellam Appliances may submit a suggestion by February 28. One winner will be chosen in each of four categories: Safety (judged by Nina Roth), Energy Savings (Paul Dietz), Product Quality (Sun-hee Lim), and Customer Service (Ali Karam). Each winner receives $500. If an idea can also be applied at our other factories, the award is doubled. Last year few entries came from night-shift workers, so please make a point of mentioning the contest to them.

      ---

      **Pellam Staff News — April**

      Congratulations to Teresa Baca, who joined the paint shop only seven months ago and is already a Bright Ideas winner. Ms. Baca noticed that hot air from the drying ovens was simply released outdoors. She suggested piping it into the warehouse, cutting our heating bill by an estimated 30 percent. Her system will be installed here in August, during the annual shutdown, and at our plants in Ohio and Ontario by year's end. "At my last job, in a commercial bakery, we did something similar," she explained.
    questions:
      - stem: 'What does Mr. Ames ask department heads to do?'
        correct: 'Publicize a contest to certain staff'
        distractors:
          - 'Select some judges'
          - 'Work a night shift'
          - 'Reduce their budgets'
        explanation: >-
          Il veut que l’équipe de nuit soit informée. Les juges sont déjà nommés.
        difficulty: 2
      - stem: 'Who most likely judged Ms. Baca''s entry?'
        correct: 'Mr. Dietz'
        distractors:
          - 'Ms. Roth'
          - 'Ms. Lim'
          - 'Mr. Karam'
        explanation: >-
          Récupérer la chaleur relève des économies d’énergie. Ms. Roth juge la sécurité.
        difficulty: 2
      - stem: 'How much did Ms. Baca most likely receive?'
        correct: '$1,000'
        distractors:
          - '$250'
          - '$500'
          - '$1,500'
        explanation: >-
          Son idée s’applique à d’autres usines, donc la prime double. 500 $ est le montant de base.
        difficulty: 3
      - stem: 'What inspired Ms. Baca''s idea?'
        correct: 'A previous workplace'
        distractors:
          - 'A visit to the Ohio plant'
          - 'A newsletter article'
          - 'A training course'
        explanation: >-
          Elle a vu un système semblable dans une boulangerie. L’Ohio l’adoptera plus tard.
        difficulty: 1
      - stem: 'What happens at the factory every August?'
        correct: 'Operations are paused.'
        distractors:
          - 'A contest is announced.'
          - 'The warehouse is repainted.'
          - 'New staff are hired.'
        explanation: >-
          **Annual shutdown** désigne la fermeture annuelle. Le concours est lancé en février.
        difficulty: 2
  - id: toeic-4-p7-13
    passage: |
      **Future of Building Expo — June 12, Hall B**

      | Time | Talk | Speaker |
      | --- | --- | --- |
      | 9:00 | Timber Towers | Lars Ekman |
      | 11:00 | Drones on Site | Priya Nair |
      | 1:30 | Recycled Concrete | Joel Whitaker |
      | 3:30 | Hiring Apprentices | Ana Duarte |

      Passes cost $120, or $85 for members of the Builders' Guild. Lunch is included.

      ---

      **To:** All ticket holders
      **Date:** June 10

      Ms. Nair's demonstration equipment will not be delivered until noon, so she will speak at 1:30, and Mr. Whitaker will take her morning slot. Also, a leak in the roof of Hall B is being fixed this week, and all talks will be held in the Grand Auditorium. A free shuttle will run from Central Station throughout the day.

      ---

      **Attendee feedback**
      **Name:** Dmitri Volkov, Volkov Roofing

      This was my first Expo, and it was well worth the $85. A meeting with a customer kept me away all morning, and I arrived just as the 1:30 talk began. It was so convincing that I have already ordered some of the equipment shown. My only complaint is that the shuttle ran just once an hour. I hope the slides from the talks I missed will be put online.
    questions:
      - stem: 'What is included in the price of a pass?'
        correct: 'A meal'
        distractors:
          - 'Garage parking'
          - 'A guild membership'
          - 'Printed slides'
        explanation: >-
          Le déjeuner est compris. L’adhésion donne une réduction, mais n’est pas incluse.
        difficulty: 1
      - stem: 'Why were the talks moved to another room?'
        correct: 'A hall is being repaired.'
        distractors:
          - 'Some equipment will arrive late.'
          - 'Attendance is higher than planned.'
          - 'A shuttle stop has been moved.'
        explanation: >-
          On répare une fuite dans le toit du hall B. Le retard du matériel explique l’échange d’horaires, pas le changement de salle.
        difficulty: 2
      - stem: 'What is suggested about Mr. Volkov?'
        correct: 'He belongs to the Builders'' Guild.'
        distractors:
          - 'He attends the Expo every year.'
          - 'He drove to the venue.'
          - 'He gave a presentation.'
        explanation: >-
          Il a payé 85 $, le tarif des membres. C’était sa première Expo.
        difficulty: 2
      - stem: 'Which talk convinced Mr. Volkov to make a purchase?'
        correct: 'Drones on Site'
        distractors:
          - 'Recycled Concrete'
          - 'Timber Towers'
          - 'Hiring Apprentices'
        explanation: >-
          Après l’échange, Ms. Nair parle à 13 h 30. Le béton recyclé est passé à 11 h.
        difficulty: 3
      - stem: 'What was Mr. Volkov dissatisfied with?'
        correct: 'The frequency of a service'
        distractors:
          - 'The quality of some equipment'
          - 'The price of admission'
          - 'The size of the slides'
        explanation: >-
          La navette ne passait qu’une fois par heure. Il juge le prix justifié.
        difficulty: 2
  - id: toeic-4-p7-14
    passage: |
      **Medisure Carts for Hospitals**

      **Basic ($600):** three drawers, key lock
      **Plus ($850):** five drawers, key lock
      **Secure ($1,200):** five drawers, keypad lock
      **Connect ($1,900):** five drawers, keypad lock, built-in computer stand and battery

      All carts have silent wheels and a five-year warranty. Shipping is free on orders of ten or more. Not sure which to choose? Borrow any model for two weeks.

      ---

      **To:** Yusuf Demir, Purchasing
      **From:** Claire Bennett, Head Nurse
      **Date:** March 4

      Our trial of the Medisure carts has ended. Patients appreciated not being woken during night rounds. We definitely need a model that opens with a code, as keys are always going missing. We don't need a computer stand, however, since we all carry tablets. Please order eight carts, to arrive before the new surgical ward opens on April 8.

      ---

      **To:** Claire Bennett
      **From:** Yusuf Demir
      **Date:** March 6

      I have ordered the model you described. The emergency department asked for four of the same, so I combined the two requests. Medisure can send only half of the carts by the end of March; the rest will follow on April 20. The emergency department is happy to wait, so the entire first shipment is yours. Medisure will let you keep two trial carts until the rest arrive.
    questions:
      - stem: 'What does Medisure offer to undecided customers?'
        correct: 'A temporary loan'
        distractors:
          - 'A lifetime warranty'
          - 'A factory visit'
          - 'A free tablet'
        explanation: >-
          On peut emprunter un modèle deux semaines. La garantie dure cinq ans.
        difficulty: 1
      - stem: 'What feature did patients most likely appreciate?'
        correct: 'The wheels'
        distractors:
          - 'The drawers'
          - 'The battery'
          - 'The computer stand'
        explanation: >-
          Ils n’étaient plus réveillés, grâce aux **silent wheels**. Rien n’est dit sur le bruit des tiroirs.
        difficulty: 2
      - stem: 'Which model did Mr. Demir order?'
        correct: 'Secure'
        distractors:
          - 'Basic'
          - 'Plus'
          - 'Connect'
        explanation: >-
          Il faut un code, sans support d’ordinateur. Le modèle Connect inclut ce support inutile.
        difficulty: 2
      - stem: 'What is suggested about the order?'
        correct: 'It qualifies for free shipping.'
        distractors:
          - 'It will arrive in full before April 8.'
          - 'It includes two different models.'
          - 'It exceeded the budget.'
        explanation: >-
          Huit plus quatre font douze chariots, donc plus de dix. La moitié n’arrive que le 20 avril.
        difficulty: 3
      - stem: 'How many new carts will Ms. Bennett receive in March?'
        correct: 'Six'
        distractors:
          - 'Two'
          - 'Four'
          - 'Eight'
        explanation: >-
          Elle reçoit la moitié des douze chariots. Huit est le total qu’elle a demandé.
        difficulty: 3
  - id: toeic-4-p7-15
    passage: |
      **Orchard Valley Community Grants**

      Windward Power offers grants of up to $10,000 to nonprofit groups located within 15 kilometers of its wind farm. Projects must fall into one of four areas: education, sports, nature conservation, or historic buildings. Applications are due May 1 and must include two price estimates. First-time applicants are required to attend an information evening on April 10.

      ---

      **To:** Windward Power
      **From:** Leo Marchetti, Friends of Tansy Mill
      **Date:** April 22

      It was a pleasure to meet your team on April 10. Attached is our request for $9,000 to repair the roof of Tansy Mill, which was built in 1820 and now houses a small museum. Leaks have forced us to close the upper floor. We enclose estimates from Birch & Sons ($9,000) and Apex Roofing ($7,500). We prefer the former because it uses traditional materials.

      ---

      **Mill Reopens in Full**

      ORCHARD VALLEY (October 3) — Visitors can once again climb to the top of Tansy Mill. A Windward Power grant covered $6,000 of the roof repairs, and a summer concert raised the remainder, allowing the mill's volunteers to hire their first-choice contractor. "We finished just ahead of the autumn rains," said Leo Marchetti. Admission will be free this Sunday to thank local residents.
    questions:
      - stem: 'What must all applications include?'
        correct: 'Cost estimates'
        distractors:
          - 'Photographs of a site'
          - 'Letters from residents'
          - 'A list of volunteers'
        explanation: >-
          Deux devis sont exigés. Aucune photo n’est demandée.
        difficulty: 1
      - stem: 'What is suggested about Tansy Mill?'
        correct: 'It is near a wind farm.'
        distractors:
          - 'It is owned by Windward Power.'
          - 'It was closed completely.'
          - 'It hosts weekly concerts.'
        explanation: >-
          Seuls les groupes situés à moins de 15 km sont éligibles. Seul l’étage avait fermé.
        difficulty: 2
      - stem: 'In the notice, the phrase "fall into" is closest in meaning to'
        correct: 'belong to'
        distractors:
          - 'collapse on'
          - 'decrease to'
          - 'begin with'
        explanation: >-
          **Fall into an area** signifie relever d’un domaine. « Collapse » prend **fall** au sens physique.
        difficulty: 2
      - stem: 'How much of the repair cost did the concert most likely cover?'
        correct: '$3,000'
        distractors:
          - '$1,500'
          - '$6,000'
          - '$7,500'
        explanation: >-
          Le devis préféré est de 9 000 $, moins 6 000 $ de subvention. 1 500 $ supposerait le choix d’Apex.
        difficulty: 3
      - stem: 'What will happen on Sunday?'
        correct: 'Visitors will enter at no charge.'
        distractors:
          - 'A concert will be held.'
          - 'Roof repairs will begin.'
          - 'A grant will be awarded.'
        explanation: >-
          L’entrée sera gratuite. Le concert a eu lieu en été.
        difficulty: 1
