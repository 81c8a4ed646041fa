exam: TOEIC
part: '7'
collection: toeic-2
groups:
  - id: toeic-2-p7-01
    passage: |
      **Welcome to Room 412**

      Breakfast is served in the Garden Room from 6:30 to 10:00 A.M. If you must leave before then, fill in the back of this card and hang it on your door by midnight. A bag containing a pastry, fruit, and juice will be waiting for you at reception from 4:00 A.M. There is no charge for this service if breakfast is included in your rate; otherwise, $8 will be added to your bill.
    questions:
      - stem: For whom is the service mainly intended?
        correct: Guests who are departing early
        distractors:
          - Guests who arrive after midnight
          - Guests with food allergies
          - Guests who want to eat in bed
        explanation: >-
          Il s’adresse à ceux qui partent avant le service du petit déjeuner. Minuit est l’heure limite pour accrocher la carte.
        difficulty: 1
      - stem: Where can guests collect their order?
        correct: At the front desk
        distractors:
          - In the Garden Room
          - Outside their door
          - In the kitchen
        explanation: >-
          Le sac attend à la réception. C’est la carte qu’on accroche à la porte.
        difficulty: 1
  - id: toeic-2-p7-02
    passage: |
      **Hassan Idris (11:20 A.M.)** I'm at the wholesale market. They're out of the raspberries you wanted for tonight's tart.

      **Colette Marin (11:22 A.M.)** What else looks good?

      **Hassan Idris (11:23 A.M.)** The plums are excellent, and they're half the price. But the tart is listed as raspberry on our Web site.

      **Colette Marin (11:24 A.M.)** That's a two-minute job. Get three crates.

      **Hassan Idris (11:25 A.M.)** Will do. I'll be back by noon. Could someone meet me at the back door to help unload?
    questions:
      - stem: What is Mr. Idris doing?
        correct: Buying ingredients
        distractors:
          - Baking a dessert
          - Delivering a meal
          - Setting up a market stall
        explanation: >-
          Il fait les achats au marché de gros. Il y est client, pas vendeur.
        difficulty: 1
      - stem: At 11:24 A.M., what does Ms. Marin mean when she writes, "That's a two-minute job"?
        correct: An online menu is easy to update.
        distractors:
          - A tart does not take long to prepare.
          - A van can be unloaded quickly.
          - Mr. Idris should hurry back.
        explanation: >-
          Elle répond à l’objection sur le site Web. Le déchargement n’est évoqué qu’après.
        difficulty: 3
  - id: toeic-2-p7-03
    passage: |
      **For Rent: Desk Space in Shared Studio**

      Two graphic designers have a spare desk in their sunny studio above the Canal Street post office. It would suit a writer, translator, or other quiet professional. The rent of $240 a month covers electricity, Internet, and use of the kitchen; printing is billed by the page. As there is no separate meeting room, the space is not suitable for anyone who receives clients or makes frequent calls. Minimum stay: three months. To arrange a visit, text Bea at 555-0177.
    questions:
      - stem: What costs extra?
        correct: Using the printer
        distractors:
          - Connecting to the Internet
          - Using the kitchen
          - Receiving mail
        explanation: >-
          L’impression est facturée à la page. Internet et la cuisine sont compris.
        difficulty: 1
      - stem: Who would be the most suitable tenant?
        correct: A proofreader who works by e-mail
        distractors:
          - A salesperson who works by telephone
          - A lawyer who meets clients daily
          - A visitor staying for two weeks
        explanation: >-
          Il faut une activité silencieuse, sans visites. Les appels fréquents sont expressément exclus.
        difficulty: 2
  - id: toeic-2-p7-04
    passage: |
      **To:** Paula Genovese
      **From:** Ridgeway Credit Union
      **Subject:** Sign-in from a new device

      Dear Ms. Genovese,

      Your online account was accessed from a new tablet on March 8 at 7:14 P.M. If this was you, you may ignore this message.

      If it was not, please call the number on the back of your card at once so that we can lock your account. Do not reply to this e-mail, as the mailbox is not monitored. Remember that our staff will never ask you for your password.
    questions:
      - stem: Why was the e-mail sent?
        correct: To alert a customer to account activity
        distractors:
          - To advertise a tablet application
          - To request a new password
          - To confirm that a card was locked
        explanation: >-
          Le message signale une connexion depuis un nouvel appareil. Le compte ne serait bloqué qu’après un appel.
        difficulty: 1
      - stem: What should Ms. Genovese do if she suspects a problem?
        correct: Make a phone call
        distractors:
          - Answer the e-mail
          - Visit a branch
          - Send her password
        explanation: >-
          Elle doit appeler le numéro figurant sur sa carte. Il est demandé de ne pas répondre à l’e-mail.
        difficulty: 1
  - id: toeic-2-p7-05
    passage: |
      **Writing for Contour Magazine**

      *Contour* is a quarterly magazine for people who travel on foot. About half of each issue is written by freelancers, and we welcome new voices.

      Please do not send finished articles. Instead, e-mail a proposal of no more than 200 words, along with two samples of your work, which need not have been published. We plan each issue nine months ahead, so bear the season in mind. We do not consider stories about trips paid for by hotels or tourist boards.

      We pay 50 cents a word upon acceptance of the final text, and more if we use your photographs. Because of the volume of mail we receive, we reply only to proposals that interest us. If six weeks pass without word from us, feel free to offer your idea elsewhere.
    questions:
      - stem: What are writers asked to submit?
        correct: A brief description of an idea
        distractors:
          - A completed article
          - Two published stories
          - A list of travel expenses
        explanation: >-
          Il faut une proposition de 200 mots au plus. Les deux échantillons n’ont pas besoin d’avoir été publiés.
        difficulty: 2
      - stem: What is indicated about Contour?
        correct: It rejects stories about sponsored trips.
        distractors:
          - It comes out every month.
          - It is written entirely by freelancers.
          - It pays only after publication.
        explanation: >-
          Les voyages payés par un hôtel ou un office de tourisme sont exclus. Le paiement intervient dès l’acceptation du texte.
        difficulty: 2
      - stem: What does it mean if a writer receives no reply within six weeks?
        correct: The proposal was not selected.
        distractors:
          - The proposal should be sent again.
          - The issue has been delayed.
          - The editors need photographs.
        explanation: >-
          Le magazine ne répond qu’aux projets qui l’intéressent. L’auteur peut alors proposer son idée ailleurs, pas la renvoyer.
        difficulty: 2
  - id: toeic-2-p7-06
    passage: |
      **MEMO**
      **To:** All employees
      **From:** Victor Salcedo, Finance
      **Re:** Business travel

      From May 1, all flights and hotels must be booked through Tripwell, our new online travel service. Charges will go directly to the company, so you will no longer have to pay with your own card and wait to be repaid, something many of you have told us is a burden.

      Meals and taxis will still be claimed on the usual expense form. Trips that you have already booked for May or later will be honored and need not be entered in the new system.

      You will receive a sign-in link tomorrow. Please complete your profile, including your passport details, by April 25, even if you have no travel planned.
    questions:
      - stem: What advantage of Tripwell is mentioned?
        correct: Staff will not have to advance some costs.
        distractors:
          - Flights will be cheaper.
          - Meals will be included in hotel rates.
          - Managers' approval will not be needed.
        explanation: >-
          Vols et hôtels seront facturés à l’entreprise, sans avance de frais. Aucune baisse de prix n’est promise.
        difficulty: 2
      - stem: The word "honored" in paragraph 2 is closest in meaning to
        correct: accepted
        distractors:
          - praised
          - rewarded
          - celebrated
        explanation: >-
          **Honor a booking**, c’est la reconnaître comme valable. **Praised** correspond au sens de « rendre hommage ».
        difficulty: 2
      - stem: What must all employees do by April 25?
        correct: Enter personal information
        distractors:
          - Renew their passports
          - Cancel existing bookings
          - Submit their expense forms
        explanation: >-
          Chacun doit remplir son profil. On demande les données du passeport, pas son renouvellement.
        difficulty: 2
  - id: toeic-2-p7-07
    passage: |
      **Grocer Brings Back the Cashier**

      DUNHAM (August 14) — While most supermarkets are adding self-checkout machines, Pell's is removing them. — [1] —. The regional chain will take the machines out of 17 of its 19 stores by October and hire about 120 cashiers.

      "Shoppers told us the machines were slow and impersonal," said chief executive Rowan Pell. — [2] —. He noted that the chain sells a great deal of loose fruit and vegetables, which customers had to look up and weigh themselves.

      The two exceptions are the stores at Central Station and the university. — [3] —. Analysts doubt that larger chains will follow Pell's example, given the cost of the additional wages. — [4] —.
    questions:
      - stem: Why is Pell's making a change?
        correct: Customers were dissatisfied.
        distractors:
          - Its machines were costly to repair.
          - Competitors have done the same.
          - It is closing two stores.
        explanation: >-
          Les clients trouvaient les caisses automatiques lentes et impersonnelles. Les concurrents font l’inverse.
        difficulty: 1
      - stem: What do analysts suggest?
        correct: Other retailers are unlikely to copy Pell's.
        distractors:
          - Pell's will be bought by a larger chain.
          - Cashiers' wages will fall.
          - Produce prices will increase.
        explanation: >-
          Ils doutent que les grandes chaînes suivent cet exemple. Ils ne parlent d’aucun rachat.
        difficulty: 2
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Most people there buy only one or two items and prefer to serve themselves."
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          **There** renvoie aux deux magasins qui gardent leurs machines. Après la phrase sur les analystes, il n’aurait plus de lieu à désigner.
        difficulty: 2
  - id: toeic-2-p7-08
    passage: |
      **To:** Residents of Larch Tower
      **From:** Miriam Stoltz, Property Manager
      **Date:** September 9
      **Subject:** Package lockers

      Dear residents,

      The number of packages delivered to our building has tripled in four years, and the shelf in the lobby can no longer cope. Several of you have also reported that parcels were taken by mistake.

      On September 23, we will therefore install forty electronic lockers in the former bicycle room. (Bicycles were moved to the garage in July.) When a package arrives, you will be sent a six-digit code by text message. Please collect it within three days; after that, a fee of $2 per day will apply. If you are going to be away, tell my office beforehand and the fee will not be charged.

      Furniture and other items too large for the lockers will continue to be brought to your door. To make sure that you receive your codes, please confirm your mobile number with me by September 20.
    questions:
      - stem: What is one reason for the change?
        correct: Some deliveries went to the wrong people.
        distractors:
          - The lobby is being redecorated.
          - Delivery companies have raised their fees.
          - Some bicycles were stolen.
        explanation: >-
          Des colis ont été pris par erreur. Les vélos ont été déplacés, pas volés.
        difficulty: 2
      - stem: Where will the lockers be located?
        correct: In a room once used for storage
        distractors:
          - In the lobby
          - In the parking garage
          - Outside Ms. Stoltz's office door
        explanation: >-
          Ils occuperont l’ancien local à vélos. Le garage est l’endroit où se trouvent désormais les vélos.
        difficulty: 2
      - stem: How can residents avoid a fee while traveling?
        correct: By giving advance notice
        distractors:
          - By paying a deposit
          - By sharing their code
          - By requesting door delivery
        explanation: >-
          Il suffit de prévenir le bureau avant de partir. La livraison à la porte ne vaut que pour les gros objets.
        difficulty: 2
      - stem: What are residents asked to do by September 20?
        correct: Verify their contact details
        distractors:
          - Choose a six-digit code
          - Clear the lobby shelf
          - Move their bicycles
        explanation: >-
          Ils doivent confirmer leur numéro de portable. Le code leur est envoyé, ils ne le choisissent pas.
        difficulty: 1
  - id: toeic-2-p7-09
    passage: |
      **Elise Tran (3:31 P.M.)** The Norcross group just called. Their bus will be here at 4:30, not 6:00. How are the rooms coming along?

      **Bruno Keller (3:33 P.M.)** Eighteen of the 25 are ready. Two of my housekeepers are out today, so the rest won't be done until about 5:15.

      **Elise Tran (3:34 P.M.)** I'd rather not check in some of them and leave the others standing in the lobby.

      **Adaeze Obi (3:36 P.M.)** The terrace is free until 6:00. I could put out tea and some of the cakes left from the lunch buffet.

      **Elise Tran (3:37 P.M.)** You've saved the day. I'll tell them it's a welcome reception, and we'll hand out all the keys at the end.

      **Bruno Keller (3:38 P.M.)** If the porters tag the suitcases, we can have them in the rooms by then too.

      **Elise Tran (3:39 P.M.)** I'll let them know.
    questions:
      - stem: What problem does Ms. Tran report?
        correct: Some guests will arrive ahead of schedule.
        distractors:
          - A bus has broken down.
          - Too few rooms were reserved.
          - A reception has been canceled.
        explanation: >-
          Le car arrive à 16 h 30 au lieu de 18 h. Les chambres sont réservées, mais pas toutes prêtes.
        difficulty: 1
      - stem: What does Mr. Keller indicate about his team?
        correct: It is short of staff.
        distractors:
          - It has finished its work.
          - It will leave at 5:15.
          - It includes two trainees.
        explanation: >-
          Deux employés sont absents. 17 h 15 est l’heure où les chambres seront prêtes.
        difficulty: 2
      - stem: At 3:37 P.M., what does Ms. Tran mean when she writes, "You've saved the day"?
        correct: Ms. Obi has found a solution.
        distractors:
          - Ms. Obi has reduced food costs.
          - Ms. Obi has reserved a date.
          - Ms. Obi may go home early.
        explanation: >-
          **Save the day** signifie « sauver la situation ». Ne le confonds pas avec **save the date**.
        difficulty: 2
      - stem: Whom will Ms. Tran most likely contact next?
        correct: The porters
        distractors:
          - The bus driver
          - The housekeepers
          - The pastry chef
        explanation: >-
          **Them** reprend les bagagistes, qui doivent étiqueter les valises. Le personnel de ménage relève de Bruno Keller.
        difficulty: 2
  - id: toeic-2-p7-10
    passage: |
      **The Accidental Hotelier**

      When Teodora Vasile inherited her grandparents' farmhouse, she intended to sell it. — [1] —. She was working as a tax lawyer in the capital, four hours away, and the roof was close to collapse. But no buyer came forward, and she began spending weekends on repairs.

      Friends who came to help asked whether they could return for their holidays. — [2] —. Within three years, she had left her firm and opened Casa Vasile, a guesthouse with seven rooms.

      Ms. Vasile has never paid for advertising, and she does not list the property on booking sites, whose commissions she considers too steep. — [3] —. Even so, the house is full from April to October, almost entirely through personal recommendations.

      Her next project is to turn the barn into a kitchen where villagers will teach regional cooking. — [4] —. "The classes will give people a reason to come in winter," she says. She has no plans to add bedrooms: "Seven is as many as I can fit around one dinner table."
    questions:
      - stem: What is indicated about Ms. Vasile?
        correct: She changed careers.
        distractors:
          - She bought a farm from friends.
          - She trained as a cook.
          - She lives in the capital.
        explanation: >-
          Avocate fiscaliste, elle a quitté son cabinet pour tenir une maison d’hôtes. La ferme est un héritage, pas un achat.
        difficulty: 1
      - stem: The word "steep" in paragraph 3 is closest in meaning to
        correct: high
        distractors:
          - sudden
          - sloping
          - strict
        explanation: >-
          Pour une commission, **steep** signifie « élevée ». **Sloping** décrit un terrain en pente.
        difficulty: 2
      - stem: Why is Ms. Vasile converting the barn?
        correct: To attract guests in the off-season
        distractors:
          - To provide more bedrooms
          - To house workers from the village
          - To raise the property's sale price
        explanation: >-
          Les cours doivent faire venir du monde en hiver. Elle refuse d’ajouter des chambres.
        difficulty: 2
      - stem: In which of the positions marked [1], [2], [3], and [4] does the following sentence best belong? "Before long, their own acquaintances were offering to pay for a stay."
        correct: '[2]'
        distractors:
          - '[1]'
          - '[3]'
          - '[4]'
        explanation: >-
          **Their own acquaintances** renvoie aux amis venus aider, et prépare l’ouverture de la maison d’hôtes. En [1], ces amis n’ont pas encore été cités.
        difficulty: 2
  - id: toeic-2-p7-11
    passage: |
      **Brightline Business School — Evening Workshops for Shop Owners**

      | Date | Workshop | Instructor |
      | --- | --- | --- |
      | March 4 | Window Displays That Sell | Carla Nunes |
      | March 11 | Negotiating with Suppliers | Tom Hadley |
      | March 18 | Selling Online | Wen Zhao |
      | March 25 | Hiring Your First Employee | Ruth Adler |

      Workshops run from 6:30 to 9:00 P.M. at our Quay Street campus and cost $55 each. Members of the Downtown Merchants' Association attend their first workshop free. Class size is limited to fifteen, and every participant is entitled to a follow-up telephone consultation with the instructor.

      ---

      **To:** Brightline Business School
      **From:** Gideon Marsh
      **Date:** April 8

      I want to tell you how useful I found last month's workshop, the first I have taken with you. I had always simply accepted the prices that wholesalers quoted for my toy shop. Using the techniques we practiced, I have already obtained 8 percent off my largest order. Not bad for an evening that cost me nothing!

      I had also hoped to attend the session on March 18, but it was full by the time I tried to register. Will it be offered again? If so, may I suggest a slightly later start? Like many shopkeepers, I close at six, and I had to run to get there on time.
    questions:
      - stem: What is offered to all workshop participants?
        correct: An individual conversation afterward
        distractors:
          - A free second workshop
          - A printed handbook
          - An association membership
        explanation: >-
          Chacun a droit à un entretien téléphonique de suivi. La gratuité ne vaut que pour le premier atelier des adhérents.
        difficulty: 2
      - stem: Who taught the workshop that Mr. Marsh attended?
        correct: Tom Hadley
        distractors:
          - Carla Nunes
          - Wen Zhao
          - Ruth Adler
        explanation: >-
          Il a appris à négocier avec les grossistes : c’est l’atelier de Tom Hadley. Celui de Wen Zhao était complet.
        difficulty: 2
      - stem: What is suggested about Mr. Marsh?
        correct: He belongs to a merchants' group.
        distractors:
          - He works for a toy wholesaler.
          - He has taught at the school before.
          - His shop is on Quay Street.
        explanation: >-
          Son premier atelier ne lui a rien coûté, avantage réservé aux adhérents. Les grossistes sont ses fournisseurs.
        difficulty: 3
      - stem: What topic does Mr. Marsh still want to study?
        correct: Internet sales
        distractors:
          - Recruitment
          - Store displays
          - Price negotiation
        explanation: >-
          La séance du 18 mars portait sur la vente en ligne. Le recrutement était traité le 25.
        difficulty: 2
      - stem: What does Mr. Marsh recommend?
        correct: Adjusting the schedule
        distractors:
          - Lowering the fee
          - Moving to a larger campus
          - Adding more practice
        explanation: >-
          Il suggère de commencer un peu plus tard. Il regrette un atelier complet sans proposer d’autres locaux.
        difficulty: 1
  - id: toeic-2-p7-12
    passage: |
      **Isla Ferries — Changes and Refunds**

      Flex tickets may be changed or refunded at any time before departure. Standard tickets may be changed for a fee of £10 but are not refundable. Saver tickets can be neither changed nor refunded.

      If we cancel a sailing, all passengers may choose between a refund and a place on the next available boat. If a sailing arrives more than one hour late, passengers may claim 25 percent of the fare; for more than two hours, 50 percent. No compensation is paid for delays caused by weather. Claims must be made within 30 days and include the booking reference.

      ---

      **To:** Isla Ferries Customer Relations
      **From:** Fiona Drummond
      **Date:** June 17
      **Subject:** Booking R5520

      On June 14, I traveled from Ardmore to Skerry on the 10:00 A.M. sailing. (I had originally booked for June 13 and paid £10 to switch.) Although the sea was perfectly calm, we were held in port while a fault in the vehicle ramp was repaired, and we reached Skerry ninety minutes behind schedule. As a result, I missed the only bus to my cousin's wedding and had to take a taxi.

      I would like to claim the compensation due on my £48 fare. I should add that the crew kept us well informed and handed out free drinks, which was appreciated.
    questions:
      - stem: According to the policy, when is compensation for a delay NOT paid?
        correct: When bad weather is responsible
        distractors:
          - When a passenger has a Saver ticket
          - When a claim is made by e-mail
          - When a ticket has been changed
        explanation: >-
          Seuls les retards dus à la météo sont exclus. Les limites du billet Saver portent sur l’échange et le remboursement.
        difficulty: 1
      - stem: What type of ticket did Ms. Drummond most likely have?
        correct: Standard
        distractors:
          - Flex
          - Saver
          - Group
        explanation: >-
          Elle a payé 10 £ pour changer de date, ce qui correspond au billet Standard. Un billet Saver n’est pas modifiable.
        difficulty: 2
      - stem: Why did Ms. Drummond travel to Skerry?
        correct: To attend a family event
        distractors:
          - To have a vehicle repaired
          - To meet a client
          - To start a new job
        explanation: >-
          Elle se rendait au mariage d’un cousin ou d’une cousine. La réparation concernait la rampe du ferry.
        difficulty: 1
      - stem: How much compensation will Ms. Drummond most likely receive?
        correct: '£12'
        distractors:
          - '£10'
          - '£24'
          - '£48'
        explanation: >-
          Un retard de 90 minutes donne droit à 25 % de 48 £. Il faudrait plus de deux heures pour obtenir 24 £.
        difficulty: 3
      - stem: What does Ms. Drummond praise?
        correct: The staff's communication
        distractors:
          - The comfort of the boat
          - The local bus service
          - The speed of the repair
        explanation: >-
          L’équipage a bien informé les passagers. La réparation a au contraire causé un long retard.
        difficulty: 2
  - id: toeic-2-p7-13
    passage: |
      **Oakes Commercial Property — Retail Units Available**

      **12 Foundry Lane:** 60 square meters. Former café with fitted kitchen. $2,100 a month.
      **85 High Street:** 90 square meters. Corner unit with two display windows. $3,400 a month.
      **3 Station Square:** 110 square meters. Includes basement and four parking spaces. $2,900 a month.
      **40 Weir Road:** 150 square meters. Needs redecorating. $2,500 a month.

      Tenants who sign for three years or more pay no rent for the first two months.

      ---

      **To:** Oakes Commercial Property
      **From:** Anton Reiss
      **Date:** February 3

      I have been selling and repairing musical instruments from my home for six years and am ready to open a shop. I need at least 80 square meters and cannot go above $3,000 a month. Because customers often bring in heavy items such as cellos and amplifiers, they must be able to leave their cars right outside. I have no time for building work, as I would like to open by April. Could I see something suitable this Thursday?

      ---

      **New in Town**

      Reiss Music opened on May 10 with a performance by the high school jazz band. Owner Anton Reiss, who played violin in the regional orchestra for two decades, says the first unit he visited met all his needs. "And having no rent to pay for the first two months allowed me to buy more stock," he adds. The shop sells new and used instruments, and lessons will be offered from September. It is open Tuesday to Saturday.
    questions:
      - stem: What is indicated about the unit on Foundry Lane?
        correct: It was used for food service.
        distractors:
          - It is on a street corner.
          - It needs to be redecorated.
          - It is the largest unit listed.
        explanation: >-
          C’est un ancien café avec cuisine. Le local d’angle est celui de High Street.
        difficulty: 1
      - stem: Which unit did Mr. Reiss most likely rent?
        correct: '3 Station Square'
        distractors:
          - '12 Foundry Lane'
          - '85 High Street'
          - '40 Weir Road'
        explanation: >-
          Seul Station Square réunit surface, budget et stationnement. Weir Road demande des travaux.
        difficulty: 2
      - stem: What is suggested about Mr. Reiss's lease?
        correct: It runs for at least three years.
        distractors:
          - It costs more than he had planned.
          - It ends in September.
          - It forbids live music.
        explanation: >-
          Les deux mois gratuits sont réservés aux baux d’au moins trois ans. Septembre marque le début des cours.
        difficulty: 3
      - stem: What is true about Reiss Music?
        correct: It opened later than its owner hoped.
        distractors:
          - It sells only new instruments.
          - It is open every day.
          - It already offers lessons.
        explanation: >-
          Il visait avril et a ouvert le 10 mai. Les cours ne commenceront qu’en septembre.
        difficulty: 3
      - stem: According to the article, what did Mr. Reiss do in the past?
        correct: He performed as a musician.
        distractors:
          - He taught at a high school.
          - He managed rental properties.
          - He wrote for a newspaper.
        explanation: >-
          Il a été violoniste dans un orchestre. Le lycée n’est cité que pour son groupe de jazz.
        difficulty: 1
  - id: toeic-2-p7-14
    passage: |
      **To:** Editorial staff
      **From:** Helena Cruz, Managing Editor
      **Date:** October 2

      Our office moves to the Atlas Building at the end of the month. To keep the business running, departments will move on different days, and each will work from home on its moving day. Please pack your own desk the evening before. We will have far less shelf space, so any books you no longer need should be left in the lobby; they will be given to the city hospital.

      ---

      **Swift Removals — Schedule for Lantern Publishing**

      | Date | Department | New floor |
      | --- | --- | --- |
      | October 27 | Accounts | 3 |
      | October 28 | Children's Books | 4 |
      | October 29 | Cookbooks | 5 |
      | October 30 | Reference | 6 |

      Crates will be delivered on October 20 and collected on November 7. A charge of $15 applies to each crate not ready for collection. Please label every crate with your name and new floor.

      ---

      **To:** Helena Cruz
      **From:** Jonas Wirth
      **Date:** October 21

      Helena,

      I have just noticed that my department moves on the day I am due to meet Chef Amina Sow to go through the proofs of her recipes. She is flying in specially, so I cannot change the date, and I can hardly invite her to my apartment. Is there a room at either building that we could use?

      Also, I will be on leave from November 1 to 12 and doubt that I can unpack before I go. Could someone empty my crates for me? There are only three, since I have left about fifty books in the lobby.
    questions:
      - stem: What does Ms. Cruz indicate about the new office?
        correct: It has less room for storage.
        distractors:
          - It is next to a hospital.
          - It is still being built.
          - It has a larger lobby.
        explanation: >-
          Il y aura beaucoup moins d’étagères. L’hôpital reçoit les livres, sans être voisin.
        difficulty: 2
      - stem: When will Mr. Wirth meet Chef Sow?
        correct: On October 29
        distractors:
          - On October 27
          - On October 28
          - On October 30
        explanation: >-
          Il relit des recettes, donc travaille aux livres de cuisine, qui déménagent le 29. Le 28 concerne les livres pour enfants.
        difficulty: 2
      - stem: What does Mr. Wirth need for his meeting?
        correct: A place to hold it
        distractors:
          - A plane ticket
          - A set of proofs
          - A different date
        explanation: >-
          Il demande une salle. Il précise que la date ne peut pas changer.
        difficulty: 1
      - stem: What might happen if no one helps Mr. Wirth with his crates?
        correct: The company will be charged $45.
        distractors:
          - His leave will be canceled.
          - They will go to the wrong floor.
          - His proofs will be printed late.
        explanation: >-
          Ses trois caisses seraient encore pleines le 7 novembre, à 15 $ chacune. Son congé n’est pas remis en cause.
        difficulty: 3
      - stem: What will most likely happen to some of Mr. Wirth's books?
        correct: They will be donated.
        distractors:
          - They will be sent to his apartment.
          - They will be sold to employees.
          - They will be given to Chef Sow.
        explanation: >-
          Les livres laissés dans le hall iront à l’hôpital. Son appartement n’est cité qu’à propos du rendez-vous.
        difficulty: 2
  - id: toeic-2-p7-15
    passage: |
      **Saffron Table Catering — Buffet Menus**

      | Menu | Includes | Per person |
      | --- | --- | --- |
      | Bronze | Sandwiches, fruit | $14 |
      | Silver | Two hot dishes, salad | $22 |
      | Gold | Three hot dishes, dessert | $30 |
      | Platinum | Gold menu plus servers | $41 |

      The minimum order is for twenty people. Delivery is free within Easton; elsewhere, it costs $35. Final numbers are due three days before the event.

      ---

      **To:** Saffron Table Catering
      **From:** Lucy Brennan, Vantage Realty
      **Date:** November 18

      We would like you to cater our client appreciation evening on December 5. We expect 50 people. Last year's sandwiches were very good, but this time we want hot food and something sweet to finish. Our own agents will do the serving, since it gives them a chance to chat with everyone. The event will not be at our Easton office, which is too small, but at a model home in Westbury. Could everything be there by 5:30 P.M.?

      ---

      **Customer reviews**

      **Lucy Brennan, December 8:** Saffron Table did a splendid job for us again. When ten more clients accepted our invitation just one day before the event, owner Farid Nazari said that he would manage, and there was plenty for everyone. The lamb was a particular favorite. My only suggestion is that the dishes be labeled, as several guests had to ask which ones were vegetarian. We have already booked Saffron Table for our spring open house.
    questions:
      - stem: Which menu did Ms. Brennan most likely order?
        correct: Gold
        distractors:
          - Bronze
          - Silver
          - Platinum
        explanation: >-
          Elle veut des plats chauds et un dessert, sans serveurs. Platinum ajoute un service dont elle n’a pas besoin.
        difficulty: 2
      - stem: What is suggested about Vantage Realty?
        correct: It has used the caterer before.
        distractors:
          - It is moving its office to Westbury.
          - It employs fifty agents.
          - It was founded last year.
        explanation: >-
          Elle évoque les sandwichs de l’an dernier. Westbury n’est que le lieu de la soirée.
        difficulty: 2
      - stem: What was most likely included in Vantage Realty's bill?
        correct: A delivery charge
        distractors:
          - A fee for servers
          - A room rental
          - A small-order fee
        explanation: >-
          La soirée avait lieu à Westbury, hors de la zone de livraison gratuite. Le service était assuré par les agents.
        difficulty: 3
      - stem: How did Mr. Nazari make an exception for Ms. Brennan?
        correct: He accepted a change after the deadline.
        distractors:
          - He lowered the minimum order.
          - He added lamb to the menu.
          - He served the food himself.
        explanation: >-
          Le nombre de convives est dû trois jours avant, et il a accepté un ajout la veille. Avec 50 personnes, le minimum était déjà atteint.
        difficulty: 3
      - stem: What does Ms. Brennan think could be improved?
        correct: How the food is identified
        distractors:
          - How large the portions are
          - How early the food arrives
          - How the lamb is cooked
        explanation: >-
          Elle aimerait que les plats soient étiquetés. Les quantités étaient largement suffisantes.
        difficulty: 2
