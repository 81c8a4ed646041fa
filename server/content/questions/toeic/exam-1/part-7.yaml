exam: TOEIC
part: '7'
collection: toeic-1
groups:
  - id: toeic-1-p7-01
    passage: |
      **Notice to Customers**

      The fitting rooms on the second floor of Harlan's will be closed from March 3 to March 7 while new lighting and mirrors are installed. During this period, please use the fitting rooms beside the children's department on the first floor.

      Because waits may be longer than usual, you may prefer to try on clothes at home. Items bought on these dates can be returned within 60 days instead of the usual 30, provided that the tags are still attached.
    questions:
      - stem: What is the purpose of the notice?
        correct: To announce a temporary closure
        distractors:
          - To advertise a clothing sale
          - To introduce a delivery service
          - To recruit sales staff
        explanation: >-
          Les cabines ferment cinq jours pour travaux. Le rayon enfants sert seulement de repère.
        difficulty: 1
      - stem: What is indicated about items purchased on March 5?
        correct: They have a longer return period.
        distractors:
          - They will have no tags.
          - They are paid for downstairs.
          - They cannot be exchanged.
        explanation: >-
          Du 3 au 7 mars, le délai de retour passe de 30 à 60 jours. Les étiquettes doivent au contraire rester attachées.
        difficulty: 2
  - id: toeic-1-p7-02
    passage: |
      **Lena Voss (8:42 A.M.)** Raj, are you at the office yet? I'm at the Kessler Street house, and the buyers are due at 9:15.

      **Raj Mehta (8:43 A.M.)** Just got in. What do you need?

      **Lena Voss (8:44 A.M.)** I took the wrong keys. The right ones should be in my top drawer, with a green label.

      **Raj Mehta (8:46 A.M.)** Found them. I have a call at 9:00, but our intern has his bicycle here.

      **Lena Voss (8:47 A.M.)** That works. It's only ten minutes. If the buyers come early, I'll start with the garden.
    questions:
      - stem: What is Ms. Voss's problem?
        correct: She cannot enter a property.
        distractors:
          - She has gone to the wrong address.
          - Her clients have canceled.
          - Her bicycle is broken.
        explanation: >-
          Elle a pris les mauvaises clés et ne peut pas ouvrir la maison. L’erreur porte sur les clés, pas sur l’adresse.
        difficulty: 1
      - stem: At 8:47 A.M., what does Ms. Voss most likely mean when she writes, "That works"?
        correct: The intern can bring the keys.
        distractors:
          - Mr. Mehta should call her.
          - A lock has been repaired.
          - She will ride to the office.
        explanation: >-
          Elle accepte la solution sous-entendue : le stagiaire viendra à vélo. **Works** ne décrit pas ici un objet qui fonctionne.
        difficulty: 2
  - id: toeic-1-p7-03
    passage: |
      **The Copper Pot — Thank you for dining with us!**

      Tell us how we did. Complete our five-minute online survey within seven days of your visit, and you will receive a code for a free dessert with your next main course.

      The code is valid Monday through Thursday at our Bayview and Old Town restaurants. It is not accepted at our airport counter or for takeout orders. One code per table. You will need the twelve-digit number printed at the top of your bill to begin the survey.
    questions:
      - stem: How can customers obtain a free dessert?
        correct: By giving feedback
        distractors:
          - By ordering two main courses
          - By booking online
          - By bringing a friend
        explanation: >-
          Il faut remplir un questionnaire de satisfaction. Internet sert à répondre, pas à réserver.
        difficulty: 1
      - stem: What is suggested about The Copper Pot?
        correct: It has several locations.
        distractors:
          - It is closed on weekends.
          - It no longer offers takeout.
          - It has recently changed its menu.
        explanation: >-
          Bayview, Old Town et l’aéroport font trois adresses. Le code n’est pas valable le week-end, ce qui ne signifie pas que le restaurant ferme.
        difficulty: 2
  - id: toeic-1-p7-04
    passage: |
      **To:** Dmitri Orlov
      **From:** Fennick Air
      **Subject:** Your booking KD72L

      Dear Mr. Orlov,

      Flight 318 from Dublin to Milan on October 12 will now depart at 4:50 P.M. rather than 1:20 P.M. Your seat assignment and meal request have been carried over, and your return flight is not affected.

      If the new time is suitable, you do not need to do anything. Otherwise, you may switch to another flight on the same day at no cost by logging in to your account before October 5.
    questions:
      - stem: Why was the e-mail sent?
        correct: To report a schedule change
        distractors:
          - To confirm a refund
          - To offer a better seat
          - To request payment
        explanation: >-
          Le départ passe de 13 h 20 à 16 h 50. Le siège est simplement conservé.
        difficulty: 1
      - stem: What should Mr. Orlov do if he wants to stay on Flight 318?
        correct: Take no action
        distractors:
          - Select a meal again
          - Log in by October 5
          - Call the airline
        explanation: >-
          **You do not need to do anything** : aucune démarche. La connexion avant le 5 octobre ne sert qu’à changer de vol.
        difficulty: 2
  - id: toeic-1-p7-05
    passage: |
      **Assistant Editor, Tern Travel Guides**

      Tern Travel Guides, publisher of pocket guides to more than 80 cities, seeks an assistant editor for its Edinburgh office. The successful candidate will check facts submitted by our writers, update maps with the design team, and obtain permission to use photographs. Despite our subject matter, the position is entirely desk based.

      Applicants must have at least one year of editorial experience and be able to read one language other than English. Familiarity with page layout software is helpful but not essential, as training is provided.

      Send a résumé and cover letter to Moira Bell by February 20. Selected candidates will be asked to correct a sample chapter at home before being invited to an interview.
    questions:
      - stem: What is NOT listed as a duty of the position?
        correct: Visiting destinations
        distractors:
          - Verifying information
          - Revising maps
          - Securing image rights
        explanation: >-
          Le poste est **entirely desk based** : aucun déplacement. Les droits des photos figurent bien parmi les tâches (**obtain permission**).
        difficulty: 2
      - stem: What is required of applicants?
        correct: Knowledge of a second language
        distractors:
          - Page layout skills
          - A degree in geography
          - Published articles
        explanation: >-
          Il faut lire une langue autre que l’anglais. Le logiciel de mise en page est **helpful but not essential**.
        difficulty: 2
      - stem: What will some applicants do before an interview?
        correct: Complete an editing task
        distractors:
          - Attend a training session
          - Write a city guide
          - Provide three references
        explanation: >-
          Ils corrigeront un chapitre d’essai. La formation vient après l’embauche.
        difficulty: 2
  - id: toeic-1-p7-06
    passage: |
      **MEMO**
      **To:** Tellers, Eastgate Branch
      **From:** Simone Achebe, Branch Manager
      **Date:** August 18

      Beginning September 6, our branch will open on Saturdays from 9 A.M. to 1 P.M. In our spring survey, many customers told us that their own working hours make weekday visits impossible. The Northfield branch made the same move last year and has since seen a 15 percent rise in new accounts.

      Three tellers will be needed each Saturday. I would prefer to cover these shifts with volunteers, who will receive a full weekday off in exchange for each morning worked. If too few people come forward, I will draw up a rotation. Please let me know by August 25 whether you are interested.
    questions:
      - stem: Why is the branch changing its hours?
        correct: To respond to customer comments
        distractors:
          - To match a competitor
          - To reduce its costs
          - To comply with a law
        explanation: >-
          La décision découle de l’enquête du printemps. Northfield est une agence de la même banque, pas un concurrent.
        difficulty: 2
      - stem: What will volunteers receive?
        correct: Time off
        distractors:
          - Higher hourly pay
          - Free meals
          - A promotion
        explanation: >-
          Chaque matinée donne droit à un jour de repos. Les 15 % concernent les nouveaux comptes, pas le salaire.
        difficulty: 1
      - stem: The word "cover" in paragraph 2 is closest in meaning to
        correct: fill
        distractors:
          - hide
          - insure
          - report on
        explanation: >-
          **Cover a shift** signifie pourvoir un créneau de travail. **Insure** correspond au sens de **cover** en assurance.
        difficulty: 2
  - id: toeic-1-p7-07
    passage: |
      **Old Mill Finds New Purpose**

      GRANTON (June 2) — After three years of work, the former Tolley flour mill will welcome its first residents next month. — [1] —. Developer Ashby Homes has divided the riverside building into 48 apartments, keeping its wooden beams and tall windows.

      The project was to have been completed last autumn. — [2] —. Strengthening them added eight months to the schedule.

      The delay does not appear to have discouraged buyers, as only five units remain unsold. — [3] —. The ground floor will be open to the public and will house a bakery and a small exhibition on the mill's history. — [4] —. Both are expected to open in September.
    questions:
      - stem: What is the article mainly about?
        correct: The conversion of a building
        distractors:
          - The history of a company
          - A shortage of housing
          - A developer's retirement
        explanation: >-
          L’ancien moulin devient un immeuble d’habitation. Son histoire n’est que le thème d’une future exposition.
        difficulty: 1
      - stem: What is indicated about the apartments?
        correct: Most have been purchased.
        distractors:
          - Their windows were made smaller.
          - They are on the ground floor.
          - They will be ready in September.
        explanation: >-
          Il n’en reste que 5 sur 48. Septembre est la date d’ouverture de la boulangerie et de l’exposition.
        difficulty: 2
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "However, engineers discovered that the foundations had been weakened by flooding."
        correct: '[2]'
        distractors:
          - '[1]'
          - '[3]'
          - '[4]'
        explanation: >-
          **Strengthening them** doit suivre la mention des fondations. Placée plus loin, la phrase laisserait **them** sans antécédent.
        difficulty: 2
  - id: toeic-1-p7-08
    passage: |
      **Hotel Belvoir — Guest review by Anneke Smit (4 out of 5)**

      I stay at the Belvoir every year during the furniture trade fair, mainly because the exhibition hall is a five-minute walk away. This was my first visit since the change of ownership, and I was pleased to find that the worn carpets are gone and every room now has a proper desk.

      The staff remain outstanding. When my box of brochures went missing in the mail, the night receptionist, Hugo, found a print shop that could produce new ones by 8 A.M.

      My one complaint is that breakfast, which used to be part of the room rate, now costs €22. The café on the corner offers much the same for half that. Still, I have already reserved for next year.
    questions:
      - stem: Why does Ms. Smit usually choose the hotel?
        correct: It is near an event venue.
        distractors:
          - It has the lowest rates in the area.
          - She knows the owner.
          - It has a print shop.
        explanation: >-
          Le parc des expositions est à cinq minutes à pied. L’imprimerie est un commerce extérieur trouvé par Hugo.
        difficulty: 1
      - stem: How did Hugo help Ms. Smit?
        correct: He helped her replace some materials.
        distractors:
          - He tracked down a lost package.
          - He moved a desk into her room.
          - He recommended a café.
        explanation: >-
          Il a trouvé un imprimeur pour refaire les brochures. Le colis perdu, lui, n’a pas été retrouvé.
        difficulty: 3
      - stem: What is Ms. Smit dissatisfied with?
        correct: An extra charge
        distractors:
          - The state of the carpets
          - The quality of the food
          - The street noise
        explanation: >-
          Le petit déjeuner, autrefois compris, coûte 22 €. Elle critique son prix, pas sa qualité.
        difficulty: 2
      - stem: What is suggested about Ms. Smit?
        correct: She intends to return.
        distractors:
          - She works for a hotel chain.
          - She arrived a day late.
          - She asked for a refund.
        explanation: >-
          Elle a déjà réservé pour l’an prochain. Malgré sa critique, elle ne demande aucun remboursement.
        difficulty: 1
  - id: toeic-1-p7-09
    passage: |
      **Grace Lim (2:05 P.M.)** The printer just delivered the spring catalogs. The sofa on page 12 is listed at $199 instead of $1,199.

      **Tobias Frey (2:06 P.M.)** Oh no. Was it wrong in the file we sent?

      **Grace Lim (2:08 P.M.)** I checked. It was, so they won't redo the job for free.

      **Carmen Ruiz (2:09 P.M.)** Reprinting would take ten days anyway, and the mailing goes out on Friday. What about putting a sticker over the price?

      **Tobias Frey (2:10 P.M.)** There are 6,000 copies.

      **Carmen Ruiz (2:12 P.M.)** The mailing company has a machine for that. We used it when our phone number changed. I'll ask them for a quote.

      **Grace Lim (2:13 P.M.)** Thanks. Meanwhile, I'll make sure the online version is right.
    questions:
      - stem: What type of business do the writers most likely work for?
        correct: A furniture retailer
        distractors:
          - A commercial printing company
          - A mailing service
          - A telephone provider
        explanation: >-
          Leur catalogue vend un canapé. L’imprimeur et le routeur sont leurs prestataires.
        difficulty: 1
      - stem: What is indicated about the error?
        correct: The writers' company made it.
        distractors:
          - The printer will correct it for free.
          - A customer reported it.
          - It appears on several pages.
        explanation: >-
          Le prix était déjà faux dans le fichier envoyé. C’est pourquoi l’imprimeur ne refera rien gratuitement.
        difficulty: 2
      - stem: At 2:10 P.M., what does Mr. Frey imply when he writes, "There are 6,000 copies"?
        correct: A task would take too much work.
        distractors:
          - Too many catalogs were ordered.
          - There are enough catalogs.
          - A delivery is incomplete.
        explanation: >-
          Il objecte que coller 6 000 étiquettes serait trop long, d’où la réponse sur la machine. Il ne conteste pas le tirage.
        difficulty: 3
      - stem: What will Ms. Ruiz do next?
        correct: Request a cost estimate
        distractors:
          - Update the company's Web site
          - Buy a labeling machine
          - Change a phone number
        explanation: >-
          **A quote** est un devis. C’est Grace Lim qui vérifiera la version en ligne.
        difficulty: 2
  - id: toeic-1-p7-10
    passage: |
      November 4

      Dear Ms. Whitlock,

      The lease on your shop at 14 Arcade Row ends on January 31, and we would be glad to renew it for a further three years. — [1] —. Your flower displays have brightened the entrance to the arcade since the day you moved in.

      Monthly rent under the new lease would be £1,560, an increase of 4 percent. — [2] —. It reflects the cost of the security cameras and heating system added this year.

      You mentioned in the summer that you were short of storage space. The basement room below your shop will become vacant in December. — [3] —. Should you want it, we can add it to your lease for £90 a month.

      Please give us your decision by November 30. — [4] —. After that date, we will begin advertising the premises.

      Yours sincerely,
      Howard Nakamura, Linden Property Management
    questions:
      - stem: What is the main purpose of the letter?
        correct: To propose extending a contract
        distractors:
          - To demand overdue rent
          - To order some flowers
          - To announce a building's sale
        explanation: >-
          Le gestionnaire propose de renouveler le bail pour trois ans. Le loyer augmente, mais aucun impayé n’est signalé.
        difficulty: 1
      - stem: According to the letter, what happened this year?
        correct: The property was improved.
        distractors:
          - The arcade's entrance was moved.
          - Ms. Whitlock opened a second shop.
          - A basement was flooded.
        explanation: >-
          Des caméras et un chauffage ont été installés. L’entrée n’est citée que pour les fleurs qui l’égaient.
        difficulty: 2
      - stem: What is suggested about Ms. Whitlock?
        correct: She has discussed a need for more room.
        distractors:
          - She has complained about the heating.
          - She plans to leave in December.
          - She owns the arcade.
        explanation: >-
          Elle a dit cet été manquer d’espace de stockage. Décembre est la date à laquelle le sous-sol se libère.
        difficulty: 2
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "This is the first such adjustment in five years."
        correct: '[2]'
        distractors:
          - '[1]'
          - '[3]'
          - '[4]'
        explanation: >-
          **Such adjustment** reprend la hausse de 4 %. Dans le premier paragraphe, aucun ajustement n’a encore été évoqué.
        difficulty: 2
  - id: toeic-1-p7-11
    passage: |
      **Penrose Business Center — Meeting Rooms**

      | Room | Capacity | Full-day rate |
      | --- | --- | --- |
      | Cedar | 8 | $160 |
      | Maple | 16 | $260 |
      | Willow | 30 | $400 |
      | Oak | 60 | $650 |

      All rates include a projector, wireless Internet, and hot drinks. Lunch can be ordered with 48 hours' notice. Registered charities receive 20 percent off. We are open Monday to Friday; weekend bookings are accepted for the Oak Room only.

      ---

      **To:** Penrose Business Center
      **From:** Felix Amadi, Corran Insurance
      **Date:** April 7

      I would like to book a room for a training day on Thursday, April 24, since our own conference room is being used for an audit that week. There will be 22 of us, including the instructor, and I would like the least expensive room that will hold everyone. We will be eating at a nearby restaurant.

      A colleague who used your center in January spoke highly of it but mentioned that she had trouble finding somewhere to leave her car. Could you tell me what the options are? Most of us will be driving.
    questions:
      - stem: What is NOT included in the room rates?
        correct: A midday meal
        distractors:
          - Internet access
          - Projection equipment
          - Coffee and tea
        explanation: >-
          Le déjeuner se commande à part. Café et thé sont compris sous le nom de **hot drinks**.
        difficulty: 1
      - stem: What is indicated about the Oak Room?
        correct: It can be used on Saturdays.
        distractors:
          - It is reserved for registered charities.
          - It requires two days' notice.
          - It was recently enlarged.
        explanation: >-
          C’est la seule salle louée le week-end. Le préavis de 48 heures concerne le déjeuner.
        difficulty: 2
      - stem: Why does Mr. Amadi need to rent a room?
        correct: His company's room is unavailable.
        distractors:
          - His office is too far from the instructor's.
          - His building is being renovated.
          - His team has doubled in size.
        explanation: >-
          Leur salle est occupée par un audit. Il ne parle pas de travaux.
        difficulty: 2
      - stem: How much will Mr. Amadi most likely pay?
        correct: '$400'
        distractors:
          - '$160'
          - '$260'
          - '$650'
        explanation: >-
          Pour 22 personnes, la salle la moins chère est Willow, à 400 $. Maple, à 260 $, n’a que 16 places.
        difficulty: 2
      - stem: What does Mr. Amadi ask about?
        correct: Parking
        distractors:
          - Restaurants
          - Discounts
          - Opening hours
        explanation: >-
          **Somewhere to leave her car** désigne le stationnement. Le restaurant est déjà prévu.
        difficulty: 1
  - id: toeic-1-p7-12
    passage: |
      **To:** Yasmin Haddad
      **From:** Peter Lund, Saltmarsh Books
      **Date:** September 2

      Dear Yasmin,

      Here is the plan for the tour promoting *The Glass Orchard*. You will read at Foxley's in Bristol on October 6, at the Central Library in Leeds on October 8, at Ink & Anchor in Glasgow on October 10, and at the university in York on October 13. We will book your trains and hotels; please keep your meal receipts so that we can repay you.

      Advance orders are already well ahead of those for your first two novels. Could you send me a recent photograph for the posters by Friday?

      ---

      **To:** Peter Lund
      **From:** Yasmin Haddad
      **Date:** September 3

      Dear Peter,

      What wonderful news about the orders! The schedule suits me, with one exception. I have just agreed to judge a student writing prize in London on October 8. Could that day's reading be moved to the 15th? I would hate to drop it, as I grew up in that city and many old friends plan to come.

      There is no need for a hotel in Glasgow, since my brother has a spare room. I am having new pictures taken on Monday, so I hope you can wait until then.
    questions:
      - stem: What is the purpose of the first e-mail?
        correct: To outline an itinerary
        distractors:
          - To suggest changes to a manuscript
          - To announce a prize
          - To confirm a book order
        explanation: >-
          Peter Lund détaille les étapes de la tournée. Les précommandes ne sont qu’une remarque finale.
        difficulty: 1
      - stem: What is indicated about The Glass Orchard?
        correct: It is not Ms. Haddad's first book.
        distractors:
          - It has won a student writing prize.
          - It is set in Bristol.
          - It contains photographs.
        explanation: >-
          Il est comparé à ses deux premiers romans. Elle est jurée du prix, pas lauréate.
        difficulty: 2
      - stem: Where did Ms. Haddad grow up?
        correct: In Leeds
        distractors:
          - In London
          - In Glasgow
          - In York
        explanation: >-
          Elle a grandi dans la ville de la lecture du 8 octobre, soit Leeds d’après le premier e-mail. Londres est le lieu du prix.
        difficulty: 3
      - stem: In the second e-mail, the word "drop" in paragraph 1 is closest in meaning to
        correct: cancel
        distractors:
          - lower
          - spill
          - deliver
        explanation: >-
          **Drop** signifie ici supprimer une date. **Lower** conviendrait pour un prix qui baisse.
        difficulty: 2
      - stem: What will Ms. Haddad most likely do later than requested?
        correct: Provide a photograph
        distractors:
          - Submit her meal receipts
          - Book a train
          - Contact her brother
        explanation: >-
          La photo est demandée pour vendredi, mais la séance a lieu lundi. Aucune date n’est fixée pour les reçus.
        difficulty: 3
  - id: toeic-1-p7-13
    passage: |
      **Kitchenline Supply — July Offers for Restaurants**

      Order by July 31 and save on everything for your dining room. Orders over $500 ship free. First-time customers also receive a set of six table candles. Any item can be printed with your logo; please allow two additional weeks. Breakages must be reported within five days of delivery.

      ---

      **Kitchenline Supply — Order 8841**
      Customer: Trattoria Sole
      Ordered: July 9. Delivered: July 14.

      | Item | Quantity | Amount |
      | --- | --- | --- |
      | Dinner plates (P-20) | 60 | $300 |
      | Soup bowls (B-14) | 40 | $160 |
      | Water glasses (G-07) | 80 | $120 |
      | Linen napkins (N-33) | 100 | $150 |
      | Table candles, set of six | 1 | No charge |

      Total: $730

      ---

      **To:** Kitchenline Customer Care
      **From:** Bianca Romano, Trattoria Sole
      **Date:** July 15

      Thank you for the speedy delivery of order 8841. The plates are even nicer than they looked online, and the napkins match our walls perfectly. Unfortunately, when we opened the last carton, we found that eight of the items we had bought for serving soup were cracked. Pictures are attached.

      I would rather have replacements than a credit. We are opening our new terrace on July 25 and are fully booked that evening, so I need them by then. As we are closed on Mondays, please avoid that day for delivery.
    questions:
      - stem: According to the advertisement, what causes an order to take longer?
        correct: Customizing items
        distractors:
          - Choosing free shipping
          - Buying in large quantities
          - Paying by check
        explanation: >-
          L’impression d’un logo ajoute deux semaines. La livraison gratuite n’est associée à aucun délai.
        difficulty: 2
      - stem: What is suggested about Trattoria Sole?
        correct: It is a new Kitchenline customer.
        distractors:
          - It paid a shipping fee on order 8841.
          - It ordered plates with a logo.
          - It missed the July offers.
        explanation: >-
          La commande comprend les bougies offertes aux nouveaux clients. À 730 $, elle dépasse le seuil de livraison gratuite.
        difficulty: 3
      - stem: Which item does Ms. Romano report a problem with?
        correct: B-14
        distractors:
          - P-20
          - G-07
          - N-33
        explanation: >-
          Les articles pour servir la soupe sont les bols, référence B-14. Les assiettes P-20 lui plaisent beaucoup.
        difficulty: 2
      - stem: What did Ms. Romano send with her e-mail?
        correct: Photographs
        distractors:
          - A copy of the invoice
          - A menu
          - An invitation
        explanation: >-
          **Pictures are attached** : elle joint des photos. Elle ne cite que le numéro de la commande.
        difficulty: 1
      - stem: What will happen on July 25?
        correct: A dining area will open.
        distractors:
          - The restaurant will be closed.
          - Some walls will be painted.
          - A promotion will end.
        explanation: >-
          La nouvelle terrasse sera inaugurée ce jour-là. La promotion se termine le 31 juillet.
        difficulty: 2
  - id: toeic-1-p7-14
    passage: |
      **Wayfarer Walks — Day Tours of Port Elwin**

      | Tour | Day | Focus |
      | --- | --- | --- |
      | Market Morning | Tuesday | Local food, with tastings |
      | Stone and Steel | Wednesday | Architecture |
      | Painted Streets | Friday | Outdoor art |
      | Cliff Path | Saturday | Coastal wildlife |

      Tours cost $40 and leave from the clock tower at 9 A.M. Guests of our partner hotels, the Regent and the Seaview, pay $30. Groups never exceed twelve people.

      ---

      **To:** Wayfarer Walks
      **From:** Martin Keane
      **Date:** May 12

      I booked the Wednesday tour for this week and have paid my $30. However, the conference I am attending has just moved my talk to that morning. Could I join a different tour? I am free on Friday and on Saturday, but I am recovering from a knee injury and need to avoid steep ground.

      ---

      **To:** Martin Keane
      **From:** Odile Marchand, Wayfarer Walks
      **Date:** May 12

      Dear Mr. Keane,

      That is no trouble at all. Our Saturday route involves a good deal of climbing, so I have put you on the other tour you can make, which is level throughout. We normally charge $5 for changes made less than a week ahead, but since someone on the waiting list immediately took your original place, there is nothing to pay.

      Your guide, Sam, will be carrying a yellow umbrella. Please arrive ten minutes early.
    questions:
      - stem: What is true of all the tours?
        correct: They start at the same place.
        distractors:
          - They include samples of local food.
          - They are offered daily.
          - They last twelve hours.
        explanation: >-
          Toutes partent de la tour de l’horloge. Les dégustations ne concernent que la visite du mardi.
        difficulty: 1
      - stem: Why does Mr. Keane want to change his booking?
        correct: He has a scheduling conflict.
        distractors:
          - He has already seen the buildings.
          - He is leaving town early.
          - He found a cheaper tour.
        explanation: >-
          Son intervention a été déplacée au mercredi matin. Il reste en ville, puisqu’il est libre vendredi et samedi.
        difficulty: 2
      - stem: What is suggested about Mr. Keane?
        correct: He is staying at a partner hotel.
        distractors:
          - He is organizing a conference.
          - He lives in Port Elwin.
          - He is traveling with a group.
        explanation: >-
          Il a payé 30 $, le tarif des clients des hôtels partenaires. Il intervient au congrès sans l’organiser.
        difficulty: 3
      - stem: What will Mr. Keane's new tour focus on?
        correct: Outdoor art
        distractors:
          - Coastal wildlife
          - Architecture
          - Local food
        explanation: >-
          Le samedi étant trop escarpé, il est inscrit le vendredi : Painted Streets. La faune côtière est le thème du samedi.
        difficulty: 2
      - stem: Why will Mr. Keane not pay a fee?
        correct: His place was resold.
        distractors:
          - He gave a week's notice.
          - He provided a doctor's note.
          - He is a returning customer.
        explanation: >-
          Une personne en liste d’attente a repris sa place. Il a prévenu moins d’une semaine à l’avance.
        difficulty: 2
  - id: toeic-1-p7-15
    passage: |
      **Harwick Bank Launches Contest for Local Firms**

      Harwick Bank is accepting entries for its first Main Street Awards. The first prize is $20,000, the second is a year of free advertising on Radio Harwick, and the third is six months of business coaching. To enter, a company must be based in Harwick County, have fewer than fifteen employees, and have been trading for at least two years. Entrants need not bank with Harwick. A growth plan must be submitted by March 1.

      ---

      **Main Street Awards — Results**

      Our judges, chaired by bank president Alicia Grant, considered 94 plans before choosing these winners.

      | Prize | Business | Owner |
      | --- | --- | --- |
      | First | Spoke Cycle Repair | Jon Eriksen |
      | Second | Juniper Bakery | Mei Tanaka |
      | Third | Paper Moon Stationery | Luis Prado |

      Prizes will be presented at the town hall on April 18.

      ---

      **To:** Alicia Grant
      **From:** Mei Tanaka
      **Date:** April 21

      Dear Ms. Grant,

      I was sorry to miss Friday's ceremony; one of our ovens broke down, and I had to wait for the technician. My business partner, who went in my place, told me how kind your remarks were.

      The prize comes at just the right moment, since we open a second shop in June and need people to hear about it. I would also like to take up your offer to discuss financing for a delivery van. Would you have time next week?
    questions:
      - stem: What is NOT a requirement for entering the contest?
        correct: Having a Harwick Bank account
        distractors:
          - Being based in the county
          - Having a small staff
          - Submitting a plan
        explanation: >-
          **Entrants need not bank with Harwick** : nul besoin d’être client. Être installé dans le comté est bien exigé.
        difficulty: 2
      - stem: What did Ms. Tanaka's business win?
        correct: Free advertising
        distractors:
          - A cash payment
          - Business coaching
          - A delivery van
        explanation: >-
          Juniper Bakery a le deuxième prix, soit un an de publicité à la radio. La camionnette fait l’objet d’une demande de financement.
        difficulty: 2
      - stem: What is most likely true about Spoke Cycle Repair?
        correct: It is at least two years old.
        distractors:
          - It has more than fifteen employees.
          - It will open a second shop.
          - It won the contest last year.
        explanation: >-
          Tout lauréat remplit la condition des deux ans d’activité. Le concours en est à sa première édition, donc personne n’a gagné l’an dernier.
        difficulty: 3
      - stem: Why did Ms. Tanaka miss the ceremony?
        correct: Some equipment failed.
        distractors:
          - Her business partner was ill.
          - She was making deliveries.
          - She mistook the date.
        explanation: >-
          Un four est tombé en panne. Son associé allait bien, puisqu’il l’a remplacée.
        difficulty: 1
      - stem: What does Ms. Tanaka request?
        correct: A meeting
        distractors:
          - A copy of a speech
          - A different prize
          - A technician's name
        explanation: >-
          **Would you have time next week?** sollicite un rendez-vous. Elle évoque le discours sans en demander le texte.
        difficulty: 2
