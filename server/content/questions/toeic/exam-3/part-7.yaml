exam: TOEIC
part: '7'
collection: toeic-3
groups:
  - id: toeic-3-p7-01
    passage: |
      **Marlowe Coffee House — Loyalty Cards Are Going Digital**

      After June 30, we will no longer stamp paper loyalty cards. Instead, download the Marlowe app and scan it each time you pay. As before, every tenth drink is free, and you will now receive a pastry on your birthday as well.

      Partway through a paper card? Show it to any member of staff by July 31, and we will add the stamps you have collected to your app account.
    questions:
      - stem: What is new about the loyalty program?
        correct: It includes a yearly treat.
        distractors:
          - It requires fewer purchases.
          - It has a membership fee.
          - It is valid at other businesses.
        explanation: >-
          La viennoiserie d’anniversaire est la nouveauté. La dixième boisson était déjà offerte (**as before**).
        difficulty: 2
      - stem: What can customers do until July 31?
        correct: Transfer their existing credit
        distractors:
          - Get their paper cards stamped
          - Download the app at a discount
          - Receive two free drinks
        explanation: >-
          Ils peuvent faire reporter leurs tampons dans l’application. Les cartes ne sont plus tamponnées après le 30 juin.
        difficulty: 2
  - id: toeic-3-p7-02
    passage: |
      **Nils Ekdahl (4:12 P.M.)** Maya, my flight home from Chicago has been canceled. The next one lands at 11:00 tomorrow morning.

      **Maya Joshi (4:14 P.M.)** But you're presenting to the Halcyon people at 10:00. Should I ask them to come another day?

      **Nils Ekdahl (4:15 P.M.)** It took two months to get this date. You wrote half the proposal.

      **Maya Joshi (4:17 P.M.)** True. All right, send me your slides. What if they ask about pricing?

      **Nils Ekdahl (4:18 P.M.)** Tell them I'll call in the afternoon to go through it.
    questions:
      - stem: At 4:15 P.M., what does Mr. Ekdahl imply when he writes, "You wrote half the proposal"?
        correct: Ms. Joshi is able to take his place.
        distractors:
          - Ms. Joshi has not finished her work.
          - Ms. Joshi is responsible for an error.
          - Ms. Joshi deserves a pay raise.
        explanation: >-
          Elle connaît assez le dossier pour le présenter. **Half** désigne sa contribution, pas un travail inachevé.
        difficulty: 3
      - stem: What will Mr. Ekdahl most likely do tomorrow afternoon?
        correct: Discuss costs with a client
        distractors:
          - Fly to Chicago
          - Revise some slides
          - Reschedule a presentation
        explanation: >-
          Il appellera le client pour parler des prix. La présentation est maintenue à 10 h.
        difficulty: 2
  - id: toeic-3-p7-03
    passage: |
      **Eastport Airport — Left Luggage Ticket 20931**

      Deposited: May 6, 9:40 A.M.
      Items: 1 suitcase, 1 guitar case
      Rate: $9 per item for each 24 hours or part thereof

      Payment is made on collection. Present this ticket at the counter in Terminal B, open daily from 5 A.M. to 11 P.M. If the ticket is lost, you will be asked for photo identification and a description of the contents. We do not store food or cash. Items not claimed within 60 days will be sold.
    questions:
      - stem: How much will the customer pay if both items are collected at 6 P.M. on May 6?
        correct: '$18'
        distractors:
          - '$9'
          - '$27'
          - '$36'
        explanation: >-
          Deux objets à 9 $ pour une période entamée font 18 $. Le tarif s’entend par objet, pas par dépôt.
        difficulty: 2
      - stem: What must a customer without a ticket do?
        correct: Say what is inside the bags
        distractors:
          - Pay a replacement fee in cash
          - Wait for 60 days
          - Go to another terminal
        explanation: >-
          Il faut une pièce d’identité et une description du contenu. Les 60 jours sont le délai avant la mise en vente.
        difficulty: 2
  - id: toeic-3-p7-04
    passage: |
      **To:** Kofi Mensah
      **From:** Annika Roth, Roth Interiors
      **Subject:** Reception desk

      Dear Mr. Mensah,

      The workshop has told me that the walnut you chose for your clinic's reception desk will not be available until late August. If you are willing to switch to oak, which can be stained to a very similar shade, the desk can still be installed on July 15 as agreed, and it will cost $300 less.

      I have mailed you a piece of the stained oak. Please look at it under the clinic's own lighting before you give me your answer.
    questions:
      - stem: Why did Ms. Roth write the e-mail?
        correct: To propose a substitute material
        distractors:
          - To request an additional payment
          - To confirm a medical appointment
          - To report a damaged desk
        explanation: >-
          Elle propose du chêne à la place du noyer. Le prix baisserait de 300 $, sans supplément.
        difficulty: 1
      - stem: What is Mr. Mensah asked to do?
        correct: Examine a sample
        distractors:
          - Visit a workshop
          - Replace some lighting
          - Return a package
        explanation: >-
          Il doit regarder le morceau de chêne envoyé. L’éclairage sert à juger la teinte, il n’est pas à changer.
        difficulty: 2
  - id: toeic-3-p7-05
    passage: |
      **Join the Tasting Panel at Greenway Foods**

      Before any product carries the Greenway label, it is tried by shoppers like you. We are now recruiting new members for our tasting panel, which meets at our head office in Carver on weekday afternoons.

      No training is needed; in fact, we cannot accept chefs or anyone else who works in the food industry, as we want the opinions of ordinary consumers. Panelists must be over 18 and have no food allergies. Sessions last 45 minutes, and you may attend up to two a month. For each one, you will receive a $25 Greenway gift card.

      To apply, complete the questionnaire about your shopping habits on our Web site. Because the products are not yet on sale, members must agree not to discuss them with anyone.
    questions:
      - stem: Who would NOT be accepted on the panel?
        correct: A restaurant cook
        distractors:
          - A retired teacher
          - A person with no training
          - A frequent Greenway shopper
        explanation: >-
          Les professionnels de l’alimentation sont exclus. L’absence de formation n’est pas un obstacle.
        difficulty: 2
      - stem: What do panelists receive?
        correct: Store credit
        distractors:
          - A monthly salary
          - Cooking lessons
          - Free transportation
        explanation: >-
          Ils reçoivent une carte cadeau de l’enseigne par séance. Ce n’est pas un salaire.
        difficulty: 1
      - stem: What are panelists required to do?
        correct: Keep information confidential
        distractors:
          - Attend two sessions every month
          - Post reviews on a Web site
          - Buy the products they test
        explanation: >-
          Ils s’engagent à ne pas parler des produits. Deux séances par mois est un maximum, pas une obligation.
        difficulty: 2
  - id: toeic-3-p7-06
    passage: |
      **Book Review: The Short Meeting, by Lionel Achterberg**

      Few office workers will dispute Lionel Achterberg's claim that we spend too long in meetings. What sets his book apart from the many others on the subject is its evidence. A former airline operations manager, he sat in on 400 meetings at 30 companies, stopwatch in hand.

      His advice is practical: invite no more than six people, circulate figures beforehand, and end as soon as a decision is reached. Each chapter closes with a handy checklist.

      It is a pity that he has almost nothing to say about video calls, which is where most of us now meet. Even so, at 140 pages, the book practices what it preaches, and any manager will find it worth an evening.
    questions:
      - stem: According to the reviewer, what distinguishes the book?
        correct: It is based on direct observation.
        distractors:
          - It is written in a humorous style.
          - It focuses on the airline industry.
          - It was written by six managers.
        explanation: >-
          L’auteur a assisté à 400 réunions, chronomètre en main. L’aérien est son ancien secteur, pas le sujet du livre.
        difficulty: 2
      - stem: What criticism does the reviewer make?
        correct: An important topic is neglected.
        distractors:
          - The book is too long.
          - The checklists are confusing.
          - The advice is difficult to apply.
        explanation: >-
          Les visioconférences sont à peine abordées. La brièveté du livre est au contraire saluée.
        difficulty: 2
      - stem: The word "closes" in paragraph 2 is closest in meaning to
        correct: ends
        distractors:
          - shuts
          - blocks
          - approaches
        explanation: >-
          Chaque chapitre se termine par une liste. **Shuts** s’applique à une porte ou à un commerce.
        difficulty: 1
  - id: toeic-3-p7-07
    passage: |
      **Bank on Wheels to Serve Villages**

      KELBY (January 9) — Residents of six villages in the Aske Valley will soon be able to do their banking without making the hour-long trip to Kelby. — [1] —. From February, Dales Mutual will send a specially equipped van to each village once a week.

      The valley's last bank branch closed two years ago. — [2] —. Shop owners have been hit especially hard, as many must shut for half a day just to deposit their takings.

      On board, customers will be able to pay in cash and checks, make withdrawals, and settle bills. — [3] —. For those, an appointment in Kelby will still be necessary. The bank will review the service after twelve months and may add further stops if it is well used. — [4] —.
    questions:
      - stem: What is suggested about shop owners in the valley?
        correct: They lose business hours traveling to a bank.
        distractors:
          - They have stopped accepting cash and checks.
          - They helped to pay for the van.
          - They plan to move to Kelby.
        explanation: >-
          Ils doivent fermer une demi-journée pour déposer leur recette. Ils acceptent donc toujours les espèces.
        difficulty: 2
      - stem: What will Dales Mutual do after one year?
        correct: Evaluate the service
        distractors:
          - Reopen a village branch
          - Introduce a fee
          - Replace the vehicle
        explanation: >-
          **Review** signifie « faire le bilan ». Elle pourrait ajouter des arrêts, pas rouvrir une agence.
        difficulty: 1
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Loan and mortgage applications will not be handled, however."
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          La phrase limite la liste des services, et **for those** reprend ces demandes de prêt. En [4], elle viendrait après le pronom qui la reprend.
        difficulty: 2
  - id: toeic-3-p7-08
    passage: |
      **MEMO**
      **To:** Kitchen and serving staff
      **From:** Renata Kovac, General Manager
      **Date:** October 3

      Thank you for weighing everything we threw away in September. I know that it was a tedious job on top of your regular duties. The results surprised me. I had assumed that most of our waste was food that spoiled in storage, but nearly two thirds of it comes back on customers' plates, chiefly bread and fried potatoes.

      From Monday, therefore, bread will be brought only to tables that ask for it, and portions of potatoes will be a quarter smaller. Servers should make it clear that a second helping is available at no charge. Menu prices will not change.

      We will repeat the exercise in December. Half of whatever we have saved on ingredients by then will be shared among all of you as a year-end bonus.
    questions:
      - stem: What did employees do in September?
        correct: They measured discarded food.
        distractors:
          - They reorganized a storage area.
          - They surveyed customers.
          - They tested new recipes.
        explanation: >-
          Ils ont pesé tout ce qui était jeté. Le stockage n’est cité que comme cause supposée du gaspillage.
        difficulty: 1
      - stem: What surprised Ms. Kovac?
        correct: Where most waste comes from
        distractors:
          - How quickly ingredients spoil
          - How long the task took
          - How much bread costs
        explanation: >-
          Elle croyait que les pertes venaient des réserves, alors qu’elles reviennent dans les assiettes. Elle savait que la tâche était pénible.
        difficulty: 2
      - stem: What should servers tell customers?
        correct: That extra potatoes are free
        distractors:
          - That prices have been reduced
          - That bread is no longer available
          - That the menu will change in December
        explanation: >-
          **A second helping at no charge** : on peut être resservi gratuitement. Le pain reste disponible sur demande.
        difficulty: 2
      - stem: What is indicated about the bonus?
        correct: Its size will depend on savings.
        distractors:
          - It will go to kitchen staff only.
          - It will be paid on Monday.
          - It will be half of last year's.
        explanation: >-
          Elle correspond à la moitié des économies réalisées. Elle sera partagée entre tous, salle comprise.
        difficulty: 2
  - id: toeic-3-p7-09
    passage: |
      **Irene Baptiste (9:02 A.M.)** Morning, both. The open house at Linnet Close is on Sunday. Where do we stand?

      **Callum Reid (9:04 A.M.)** The listing went online last night, and eleven people have registered already.

      **Sun-hee Park (9:05 A.M.)** The rental furniture comes on Friday. But I drove past yesterday, and the grass is up to my knees.

      **Irene Baptiste (9:06 A.M.)** The owners promised to see to that before they left for Australia.

      **Sun-hee Park (9:07 A.M.)** Well, they didn't. And our usual gardener is booked until next week.

      **Callum Reid (9:09 A.M.)** My nephew is always looking for pocket money.

      **Irene Baptiste (9:10 A.M.)** Perfect. Ask whether he can do Saturday. I'll e-mail the owners to get the expense approved.

      **Sun-hee Park (9:11 A.M.)** I have the key to the side gate, so I can meet him there.
    questions:
      - stem: Where do the writers most likely work?
        correct: At a real estate agency
        distractors:
          - At a landscaping company
          - At a furniture store
          - At a travel agency
        explanation: >-
          Ils publient une annonce et organisent la visite d’une maison. Le jardinier est un prestataire.
        difficulty: 1
      - stem: What is suggested about the owners?
        correct: They left a task undone.
        distractors:
          - They will attend on Sunday.
          - They are selling their furniture.
          - They have hired a gardener.
        explanation: >-
          Ils devaient faire tondre avant de partir et ne l’ont pas fait. Les meubles sont loués pour la visite.
        difficulty: 2
      - stem: At 9:09 A.M., what does Mr. Reid mean when he writes, "My nephew is always looking for pocket money"?
        correct: A relative could cut the grass.
        distractors:
          - A relative cannot afford the house.
          - A relative has lost his wallet.
          - A relative wants a career in sales.
        explanation: >-
          Il propose son neveu pour remplacer le jardinier. **Pocket money** désigne l’argent de poche, pas un objet perdu.
        difficulty: 2
      - stem: What does Ms. Park offer to do?
        correct: Give someone access to the property
        distractors:
          - Write to the owners
          - Pick up some furniture
          - Update the online listing
        explanation: >-
          Elle a la clé du portail et accueillera le neveu. C’est Irene Baptiste qui écrit aux propriétaires.
        difficulty: 2
  - id: toeic-3-p7-10
    passage: |
      March 14

      Dear Mr. Delacroix,

      Thank you for your letter about our Highland Rail tour, which you took last month. I am glad that you enjoyed the scenery and found your guide so knowledgeable. — [1] —.

      You are right that our brochure promises a private dinner at Glenmor Castle and that your group ate at the hotel instead. A fire in the castle's kitchen forced it to close two days before your visit. — [2] —. Nevertheless, you should have been told at once rather than on the evening itself, and I apologize that you were not.

      I have arranged for £85, the value of the dinner, to be returned to your credit card. — [3] —. I am also enclosing a voucher for 10 percent off any future tour. It has no expiry date and may be passed on to a friend.

      As a result of your comments, we now send a text message to all travelers as soon as an itinerary changes. — [4] —.

      Yours sincerely,
      Morag Sinclair, Thistle Journeys
    questions:
      - stem: Why did Mr. Delacroix most likely write to Thistle Journeys?
        correct: Part of a tour was not as advertised.
        distractors:
          - His guide was poorly informed.
          - His credit card was charged twice.
          - His hotel room was damaged by a fire.
        explanation: >-
          Le dîner au château promis par la brochure n’a pas eu lieu. L’incendie a touché la cuisine du château, pas son hôtel.
        difficulty: 2
      - stem: What is stated about the voucher?
        correct: Someone else may use it.
        distractors:
          - It is worth £85.
          - It must be used within a year.
          - It is valid for rail tours only.
        explanation: >-
          Il peut être cédé à un ami. Les 85 £ sont le remboursement du dîner.
        difficulty: 2
      - stem: What has Thistle Journeys changed?
        correct: How it notifies customers
        distractors:
          - Which hotels it uses
          - How it trains its guides
          - When it prints its brochure
        explanation: >-
          Elle envoie désormais un SMS dès qu’un programme change. Rien n’est dit d’une nouvelle brochure.
        difficulty: 2
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "The amount should appear on your next statement."
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          **The amount** reprend les 85 £ recrédités sur la carte. En [4], la phrase suivrait le SMS, sans lien avec une somme.
        difficulty: 1
  - id: toeic-3-p7-11
    passage: |
      **Quayside Hotel — Staff Vacancies**

      **Night auditor:** 11 P.M. to 7 A.M., five nights a week. Bookkeeping experience required.
      **Concierge:** Rotating shifts, including weekends. Must speak two languages.
      **Events assistant:** Monday to Friday, 9 A.M. to 5 P.M. Driver's license required.
      **Breakfast cook:** 5 A.M. to 11 A.M., Thursday to Monday. Food safety certificate required.

      All employees receive free meals on duty and, after six months, reduced rates at our sister hotels abroad. Apply to Gordon Pryce by May 20. Anyone recommended by a current employee is guaranteed an interview.

      ---

      **To:** Gordon Pryce
      **From:** Lucia Ferrante
      **Date:** May 12

      Dear Mr. Pryce,

      I am writing at the suggestion of your head receptionist, Amy Cole, who has kindly sent you a note recommending me. For the past three years, I have worked at the city's tourist information center, where I advise visitors in English, Italian, and German and book restaurants and excursions for them. I enjoy the work, but the center will close in June, when its services move online.

      I have no objection to weekend work and would welcome a schedule that varies. I do not drive, but I live ten minutes from the hotel on foot. My résumé is attached.
    questions:
      - stem: What is offered to employees from their first day?
        correct: Food during their shifts
        distractors:
          - Discounts at other hotels
          - Language lessons
          - Driving instruction
        explanation: >-
          Les repas sont gratuits pendant le service. Les tarifs réduits ne viennent qu’après six mois.
        difficulty: 2
      - stem: Which position is Ms. Ferrante most likely seeking?
        correct: Concierge
        distractors:
          - Night auditor
          - Events assistant
          - Breakfast cook
        explanation: >-
          Elle parle trois langues et accepte des horaires variables. Sans conduire, elle ne peut pas viser le poste d’assistante événementiel.
        difficulty: 2
      - stem: What is most likely true about Ms. Ferrante?
        correct: She will be invited to an interview.
        distractors:
          - She has worked at the hotel before.
          - She missed the application deadline.
          - She plans to move abroad.
        explanation: >-
          Une salariée la recommande, ce qui garantit un entretien. Elle écrit le 12 mai, avant la date limite.
        difficulty: 3
      - stem: Why is Ms. Ferrante looking for a new job?
        correct: Her workplace is shutting down.
        distractors:
          - She wants a shorter trip to work.
          - She dislikes working online.
          - She needs a higher salary.
        explanation: >-
          L’office de tourisme ferme en juin. Habiter près de l’hôtel est un atout, pas son motif.
        difficulty: 1
      - stem: In the e-mail, the word "note" in paragraph 1 is closest in meaning to
        correct: message
        distractors:
          - grade
          - tone
          - bill
        explanation: >-
          **Note** désigne ici un petit mot. Une note scolaire se dit **grade** : c’est un faux ami.
        difficulty: 2
  - id: toeic-3-p7-12
    passage: |
      **Ledger Weekly — Advertising Rates**

      | Size | One issue | Four issues |
      | --- | --- | --- |
      | Eighth of a page | $120 | $400 |
      | Quarter page | $220 | $750 |
      | Half page | $400 | $1,400 |
      | Full page | $750 | $2,600 |

      *Ledger Weekly* reaches 18,000 business owners every Thursday. Artwork must arrive by noon on the Monday before publication. Our studio can design your advertisement for $90; this fee is dropped for half-page and full-page bookings. All advertisements also appear in our digital edition.

      ---

      **To:** Ledger Weekly Advertising
      **From:** Omar Siddiqui, Clearview Office Cleaning
      **Date:** August 20

      In June, we placed an eighth-of-a-page advertisement in a single issue, and it brought us three new contracts. We would now like to run one twice that size in four consecutive issues, starting on September 11, to promote our new carpet-cleaning service.

      The employee who created our last advertisement has since left, so we will need your team to put this one together. I can supply our logo and some photographs. If possible, please place it near the property listings, since companies that are changing offices are our best prospects.
    questions:
      - stem: What is indicated about Ledger Weekly?
        correct: It is available electronically.
        distractors:
          - It is published on Mondays.
          - It is free to business owners.
          - It has recently raised its rates.
        explanation: >-
          Il existe une édition numérique. Le lundi est la date de remise des visuels, la parution ayant lieu le jeudi.
        difficulty: 1
      - stem: What does Mr. Siddiqui say about his previous advertisement?
        correct: It generated business.
        distractors:
          - It contained a mistake.
          - It ran for four weeks.
          - It was too expensive.
        explanation: >-
          Elle a rapporté trois contrats. Elle n’a paru que dans un numéro.
        difficulty: 1
      - stem: What size of advertisement does Mr. Siddiqui want?
        correct: A quarter page
        distractors:
          - An eighth of a page
          - A half page
          - A full page
        explanation: >-
          Le double d’un huitième est un quart de page. Le huitième est le format de juin.
        difficulty: 2
      - stem: How much will Mr. Siddiqui most likely pay in total?
        correct: '$840'
        distractors:
          - '$750'
          - '$880'
          - '$1,400'
        explanation: >-
          Quatre quarts de page coûtent 750 $, plus 90 $ de création. Ces frais ne sont offerts qu’à partir de la demi-page.
        difficulty: 3
      - stem: Why does Mr. Siddiqui request a particular position?
        correct: To reach firms that are relocating
        distractors:
          - To avoid appearing beside a competitor
          - To qualify for a discount
          - To help sell his own office
        explanation: >-
          Les entreprises qui déménagent lisent les annonces immobilières et sont ses meilleures cibles. Il ne vend aucun local.
        difficulty: 2
  - id: toeic-3-p7-13
    passage: |
      **Northern Retail Forum — Afternoon Program, November 6**

      | Time | Talk | Speaker |
      | --- | --- | --- |
      | 1:00 | Preventing Theft | Dale Whitaker |
      | 2:00 | Music and the Shopper | Ines Carvalho |
      | 3:00 | Smarter Stock Control | Ravi Menon |
      | 4:00 | Keeping Good Staff | Joy Abbott |

      All talks take place in Hall C. Recordings will be available to holders of full-price tickets, but not of student or exhibitor tickets.

      ---

      **To:** All attendees
      **From:** Northern Retail Forum
      **Date:** November 4

      Please note two changes to Thursday's program. Because Mr. Menon must catch an early flight, he and Mr. Whitaker have agreed to exchange time slots. In addition, as registrations have passed 500, the afternoon talks will move to the Main Auditorium. Badges can be picked up from 8 A.M. The venue's garage is small, so we encourage you to come by tram.

      ---

      **To:** Beth Lindgren
      **From:** Arturo Vega
      **Date:** November 7

      Beth,

      The forum was well worth the trip. Lunch with a supplier ran late, so I missed the first afternoon talk, but I watched the recording this morning and will send you my notes. The highlight was the speaker who showed that customers stay longer and spend more when slower songs are played. I would like to try this in our Bridge Street shop for a month and compare its sales with those of the other two. It would cost nothing. May I go ahead?
    questions:
      - stem: Why was the location of the talks changed?
        correct: Many people have signed up.
        distractors:
          - A speaker has to leave early.
          - Hall C is far from the tram stop.
          - Some recording equipment failed.
        explanation: >-
          Les inscriptions ont dépassé 500. Le vol de Mr. Menon explique l’échange d’horaires, pas le changement de salle.
        difficulty: 2
      - stem: Which talk did Mr. Vega miss?
        correct: Smarter Stock Control
        distractors:
          - Preventing Theft
          - Music and the Shopper
          - Keeping Good Staff
        explanation: >-
          Après l’échange, Ravi Menon parlait à 13 h. Preventing Theft n’était premier que dans le programme initial.
        difficulty: 3
      - stem: What is suggested about Mr. Vega?
        correct: He had a full-price ticket.
        distractors:
          - He was an exhibitor at the forum.
          - He traveled by tram.
          - He had lunch with a speaker.
        explanation: >-
          Il a regardé un enregistrement, réservé aux billets plein tarif. Les exposants n’y ont pas accès.
        difficulty: 3
      - stem: Whose talk did Mr. Vega like best?
        correct: Ms. Carvalho's
        distractors:
          - Mr. Whitaker's
          - Mr. Menon's
          - Ms. Abbott's
        explanation: >-
          Les chansons lentes relèvent de la conférence sur la musique. Celle de Mr. Menon est celle qu’il a vue en différé.
        difficulty: 2
      - stem: What does Mr. Vega ask for?
        correct: Permission to run an experiment
        distractors:
          - Money for a new sound system
          - A copy of some notes
          - A transfer to another shop
        explanation: >-
          **May I go ahead?** demande l’autorisation de faire un essai. Il précise que cela ne coûterait rien.
        difficulty: 2
  - id: toeic-3-p7-14
    passage: |
      **Stayline Apartments — Lisbon**

      | Apartment | Sleeps | Features |
      | --- | --- | --- |
      | Alfama | 2 | Roof terrace; fourth floor, no elevator |
      | Baixa | 2 | Ground floor; desk and monitor |
      | Chiado | 4 | Balcony; elevator |
      | Estrela | 6 | Garden; parking |

      Check-in is from 3 P.M. to 9 P.M.; later arrivals are charged €25. Stays of fourteen nights or more include weekly cleaning. Pets are welcome in Estrela only.

      ---

      **To:** Stayline Apartments
      **From:** Helen Marchetti
      **Date:** March 2

      My firm is sending me to Lisbon from April 7 to April 28 to train staff at our new office, and I would like to rent one of your apartments. I will be alone and do not need much room, but I will be working most evenings, so a proper place to do so is essential. I would also prefer to avoid stairs. My flight lands at 10:15 P.M. Please make the invoice out to my employer, Brandt Logistics.

      ---

      **Guest review: Helen Marchetti, May 3 (4 out of 5)**

      The apartment was just as pictured, and the Internet connection never failed. Although I arrived close to midnight, the manager, Duarte, was there to meet me and had even put milk and bread in the kitchen. When my assignment was extended by two days, he rearranged another booking so that I could stay on. Be aware that the tram passes right outside from 6 A.M., so light sleepers should bring earplugs. I would gladly stay again.
    questions:
      - stem: Why did Ms. Marchetti go to Lisbon?
        correct: To instruct some colleagues
        distractors:
          - To look for a new office
          - To take a language course
          - To interview for a job
        explanation: >-
          Elle venait former le personnel. Le nouveau bureau existait déjà.
        difficulty: 1
      - stem: In which apartment did Ms. Marchetti most likely stay?
        correct: Baixa
        distractors:
          - Alfama
          - Chiado
          - Estrela
        explanation: >-
          Baixa a un bureau et se trouve au rez-de-chaussée. Alfama est au quatrième sans ascenseur.
        difficulty: 2
      - stem: What is suggested about Ms. Marchetti's stay?
        correct: It included a cleaning service.
        distractors:
          - It was shorter than planned.
          - It was shared with a coworker.
          - It began with a canceled flight.
        explanation: >-
          Elle est restée plus de quatorze nuits, ce qui inclut le ménage. Son séjour a été prolongé, pas écourté.
        difficulty: 3
      - stem: What most likely appeared on the invoice?
        correct: A late arrival fee
        distractors:
          - A charge for a pet
          - A parking fee
          - A charge for Internet use
        explanation: >-
          Elle est arrivée vers minuit, donc après 21 h. Elle vante la connexion sans dire qu’elle était payante.
        difficulty: 2
      - stem: What does Ms. Marchetti warn readers about?
        correct: Noise in the morning
        distractors:
          - Misleading photographs
          - An unreliable connection
          - The distance from public transportation
        explanation: >-
          Le tramway passe devant dès 6 h. Le logement était conforme aux photos.
        difficulty: 2
  - id: toeic-3-p7-15
    passage: |
      **Fernhill Press Translation Prize**

      Fernhill Press invites translators who have not yet published a book to submit an English version of a short story of up to 5,000 words. Each year we feature a different language; this year's is Portuguese. Entries are due by January 31 and cost £15, though subscribers to our journal, *Crossings*, enter free. The winner receives £2,000 and a contract to translate a novel. The runner-up receives a place at our week-long summer school in Norwich.

      ---

      **Fernhill Prize Winners Named**

      LONDON (April 10) — This year's Fernhill Press Translation Prize has gone to Daniel Oyelowo, a hospital interpreter from Leeds, for "The Salt Road." Second place went to Clare Winslow for "Low Tide." The judges, who read a record 310 entries without knowing the translators' names, praised Mr. Oyelowo's natural-sounding dialogue. Both stories will be printed in the June issue of *Crossings*.

      ---

      **To:** Edith Lang, Fernhill Press
      **From:** Clare Winslow
      **Date:** April 14

      Dear Ms. Lang,

      I am still thrilled by the news, especially as I nearly did not enter; it was only because it cost me nothing that I decided to try. Unfortunately, I will be working in Brazil from July to September. Might I take up my prize next year instead?

      I have also returned the proofs you sent, with one correction: the original author's surname is Sousa, not Souza. Could you send her a copy when the story comes out? I will pass on her address.
    questions:
      - stem: What is indicated about the prize?
        correct: Its featured language changes annually.
        distractors:
          - It is open only to published translators.
          - It is awarded for original fiction.
          - It is being offered for the first time.
        explanation: >-
          Une langue différente est choisie chaque année. Le concours s’adresse à ceux qui n’ont pas encore publié de livre.
        difficulty: 1
      - stem: What does the article mention about the judging?
        correct: Entries were read anonymously.
        distractors:
          - It took longer than expected.
          - Readers of a journal voted.
          - There were fewer entries than usual.
        explanation: >-
          Le jury ignorait le nom des traducteurs. Les 310 textes constituent un record, pas une baisse.
        difficulty: 2
      - stem: What does Ms. Winslow want to postpone?
        correct: Attending a course
        distractors:
          - Translating a novel
          - Receiving a payment
          - Traveling to Brazil
        explanation: >-
          Deuxième, elle a gagné une place à l’école d’été. Le roman à traduire revient au premier prix.
        difficulty: 3
      - stem: What is suggested about Ms. Winslow?
        correct: She subscribes to Crossings.
        distractors:
          - She works in a hospital.
          - She has entered the contest before.
          - She lives in Norwich.
        explanation: >-
          Sa participation était gratuite, avantage réservé aux abonnés. C’est le lauréat qui travaille à l’hôpital.
        difficulty: 3
      - stem: What did Ms. Winslow correct?
        correct: The spelling of a name
        distractors:
          - A line of dialogue
          - The title of her story
          - Her mailing address
        explanation: >-
          Le nom de l’autrice s’écrit Sousa. L’adresse qu’elle transmettra est celle de cette autrice.
        difficulty: 1
