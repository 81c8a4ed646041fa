exam: TOEIC
part: '7'
collection: toeic-5
groups:
  - id: toeic-5-p7-01
    passage: |
      **Tarn Valley Farm — Weekly Vegetable Boxes**

      Enjoy vegetables picked the day before they reach you. From June through October, subscribers collect a box every Thursday at one of five locations in town. The contents depend on what is ripe, and each box comes with recipe ideas. A small box costs $18 a week, and a large one $28. Going on vacation? Tell us by Monday, and we will give that week's box to the community kitchen and credit your account.
    questions:
      - stem: 'What is included with every box?'
        correct: 'Cooking suggestions'
        distractors:
          - 'A discount coupon'
          - 'Free home delivery'
          - 'A packet of seeds'
        explanation: >-
          **Recipe ideas** devient **cooking suggestions**. Les abonnés viennent chercher leur panier.
        difficulty: 1
      - stem: 'Why would subscribers contact the farm by Monday?'
        correct: 'To skip a week'
        distractors:
          - 'To choose their vegetables'
          - 'To volunteer in a kitchen'
          - 'To change the size of a box'
        explanation: >-
          On prévient en cas de vacances. Le contenu dépend de la récolte, pas du client.
        difficulty: 2
  - id: toeic-5-p7-02
    passage: |
      **Nora Quist (3:18 P.M.)** Ed, I'm at the Baxter Building to fix the air conditioner. The fan motor is burned out. Do we have a K-40 in stock?
      **Ed Salinas (3:22 P.M.)** Only a K-45. It fits the same unit, but it's $60 more.
      **Nora Quist (3:23 P.M.)** I already gave the client a price.
      **Ed Salinas (3:25 P.M.)** They've been with us for ten years. We'll cover the difference.
      **Nora Quist (3:26 P.M.)** OK. Can someone bring it over? I'd rather stay and take out the old one.
      **Ed Salinas (3:27 P.M.)** Tariq is leaving now.
    questions:
      - stem: 'At 3:23 P.M., what does Ms. Quist imply when she writes, "I already gave the client a price"?'
        correct: 'She does not want to charge more.'
        distractors:
          - 'She has received a payment.'
          - 'She has finished the repair.'
          - 'She thinks the client will go elsewhere.'
        explanation: >-
          Elle hésite à ajouter 60 $ au prix annoncé. Annoncer un prix n’est pas l’encaisser.
        difficulty: 2
      - stem: 'What will Tariq most likely do?'
        correct: 'Deliver a part'
        distractors:
          - 'Remove an old motor'
          - 'Go home for the day'
          - 'Order a K-40'
        explanation: >-
          Il part apporter le moteur. Ms. Quist démonte l’ancien.
        difficulty: 2
  - id: toeic-5-p7-03
    passage: |
      **Lab Coat Service — Please Read**

      Starting Monday, lab coats will be cleaned by an outside company. Drop used coats in the hamper by the east stairs by 4 P.M. on Wednesday; they will be returned to your locker on Friday. Empty all pockets first, as the company accepts no responsibility for lost items. Coats without a name tag cannot be returned. Iron-on tags are available from reception. For safety reasons, lab coats may no longer be taken home for washing.
    questions:
      - stem: 'For whom is the notice intended?'
        correct: 'Laboratory employees'
        distractors:
          - 'Staff at a cleaning company'
          - 'Clothing designers'
          - 'Hospital patients'
        explanation: >-
          Il s’adresse à ceux qui portent les blouses. Le prestataire est désigné à la troisième personne.
        difficulty: 1
      - stem: 'What are readers told to do?'
        correct: 'Make sure their coats are labeled'
        distractors:
          - 'Wash their coats at home'
          - 'Leave their coats at reception'
          - 'Lock their lockers on Friday'
        explanation: >-
          Sans nom, la blouse n’est pas rendue. L’accueil fournit seulement les étiquettes.
        difficulty: 2
  - id: toeic-5-p7-04
    passage: |
      **To:** Gabriel Fontaine
      **From:** Wendy Cho, Lakeshore Jazz Festival
      **Subject:** Your food stall

      Dear Mr. Fontaine,

      I am pleased to confirm that Fontaine Crêpes has been given a stall at this year's festival, July 18 to 20. Because you mentioned long walks to the water tap last summer, we have placed you in space 14, directly beside it.

      Please note one new rule: gasoline generators are no longer allowed, as musicians complained about the noise. We will supply electricity for $25 a day. Send me a list of your appliances by June 30 so that we can plan for the load.

      We have received your rental fee, but the insurance certificate you attached expires on July 1. Please forward the new one when you have it.

      Wendy Cho
    questions:
      - stem: 'What is suggested about Mr. Fontaine?'
        correct: 'He has worked at the festival before.'
        distractors:
          - 'He is a professional jazz musician.'
          - 'He complained about noise.'
          - 'He asked for a larger stall.'
        explanation: >-
          Il a fait une remarque l’été dernier. Le bruit gênait les musiciens, pas lui.
        difficulty: 2
      - stem: 'Why does Ms. Cho want a list of appliances?'
        correct: 'To estimate power needs'
        distractors:
          - 'To arrange insurance'
          - 'To calculate the rental fee'
          - 'To check for gasoline leaks'
        explanation: >-
          **Plan for the load** vise la charge électrique. L’assurance est un sujet distinct.
        difficulty: 2
      - stem: 'What problem does Ms. Cho mention?'
        correct: 'A document will soon be out of date.'
        distractors:
          - 'A payment has not been received.'
          - 'A water tap is not working.'
          - 'A space was given to two different vendors.'
        explanation: >-
          L’attestation expire avant le festival. Le paiement a été reçu.
        difficulty: 2
  - id: toeic-5-p7-05
    passage: |
      **Review: StrideSafe Work Boots** — 4 out of 5
      Posted by Colleen Marr

      As a surveyor, I spend ten hours a day on muddy building sites, and I usually wear out a pair of boots in six months. After a full year, these are still completely waterproof. They are also surprisingly light, because the toe cap is made of carbon fiber rather than steel.

      They do run small. I had to exchange my first pair for a larger size, although the company paid the postage both ways and the replacement came in three days. My only real disappointment is the laces, which snapped within weeks. At $190 the boots are not cheap, but I have already persuaded my employer to order them for our whole team.
    questions:
      - stem: 'What does Ms. Marr like about the boots?'
        correct: 'Their durability'
        distractors:
          - 'Their low price'
          - 'Their steel toe caps'
          - 'Their strong laces'
        explanation: >-
          Elles tiennent depuis un an. La coque est en carbone, pas en acier.
        difficulty: 1
      - stem: 'Why did Ms. Marr return her first pair?'
        correct: 'They did not fit.'
        distractors:
          - 'They let in water.'
          - 'They were too heavy.'
          - 'They arrived late.'
        explanation: >-
          **Run small** signifie tailler petit. Elles sont restées étanches.
        difficulty: 2
      - stem: 'What is suggested about Ms. Marr''s coworkers?'
        correct: 'They will receive the same boots.'
        distractors:
          - 'They recommended the brand to her.'
          - 'They work mainly indoors.'
          - 'They pay for their own equipment.'
        explanation: >-
          L’employeur en commande pour l’équipe. La recommandation vient d’elle.
        difficulty: 2
  - id: toeic-5-p7-06
    passage: |
      **Brennan Glassworks to Relight Furnace**

      ASHFORD (March 2) — Brennan Glassworks will resume bottle production next month, following a $30 million modernization. — [1] —. The plant has been idle since August, when its forty-year-old gas furnace was dismantled.

      The replacement runs on electricity and can melt a much higher proportion of recycled glass. — [2] —. The difficulty, says manager Iris Kowal, will be finding enough of it. Only half of the bottles sold in the county are currently collected. — [3] —. The company is therefore paying for sixty new collection bins.

      None of the plant's 140 workers lost their jobs during the closure. — [4] —. Many spent the time at a sister plant in Belgium, learning to operate the same type of furnace.
    questions:
      - stem: 'What is the purpose of the article?'
        correct: 'To report that a factory will reopen'
        distractors:
          - 'To announce the sale of a company'
          - 'To advertise jobs in Belgium'
          - 'To explain how glass bottles are made'
        explanation: >-
          La production reprend le mois prochain. La Belgique a accueilli une formation.
        difficulty: 1
      - stem: 'What did many employees do during the closure?'
        correct: 'They trained abroad.'
        distractors:
          - 'They collected bottles.'
          - 'They found other employers.'
          - 'They built a gas furnace.'
        explanation: >-
          Ils ont appris à conduire le four en Belgique. Aucun n’a perdu son poste.
        difficulty: 2
      - stem: 'In which position does this sentence best belong? "The rest end up in landfills."'
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          **The rest** complète « only half of the bottles ». Plus tôt, aucune proportion de bouteilles n’est encore donnée.
        difficulty: 2
  - id: toeic-5-p7-07
    passage: |
      **Pinecrest Medical Group — Video Consultations**

      **Who can use the service?** Any patient who has been seen in person at one of our offices within the past three years.

      **What is it suitable for?** Minor illnesses, prescription renewals, and discussing test results. If the doctor decides that you need a physical examination, you will be given an office appointment within 24 hours and charged for only one visit.

      **What do I need?** A phone or computer with a camera. There is nothing to download; just select the link we send fifteen minutes beforehand.

      **What if the connection fails?** Stay near your telephone. The doctor will call the number in your file, so please check that it is current.
    questions:
      - stem: 'Who may have a video consultation?'
        correct: 'Existing patients'
        distractors:
          - 'Anyone with insurance'
          - 'Only people who live far away'
          - 'First-time visitors'
        explanation: >-
          Il faut avoir consulté sur place depuis moins de trois ans. Un nouveau patient est donc exclu.
        difficulty: 2
      - stem: 'What is stated about follow-up office appointments?'
        correct: 'They involve no additional charge.'
        distractors:
          - 'They last fifteen minutes.'
          - 'They must be booked online.'
          - 'They are with a different doctor.'
        explanation: >-
          Une seule consultation est facturée. Les quinze minutes concernent l’envoi du lien.
        difficulty: 2
      - stem: 'What are patients advised to do?'
        correct: 'Verify their contact details'
        distractors:
          - 'Download an application'
          - 'Buy a separate camera'
          - 'Call the doctor if a connection fails'
        explanation: >-
          Ils doivent vérifier leur numéro. En cas de coupure, c’est le médecin qui appelle.
        difficulty: 2
  - id: toeic-5-p7-08
    passage: |
      **Lucia Ferro (9:02 A.M.)** The paintings on loan from Lisbon have landed, but they won't clear customs until tomorrow afternoon.
      **Sam Whitlow (9:04 A.M.)** Then we can't hang them tomorrow. They have to stay in their crates for 24 hours to adjust to the gallery's humidity.
      **Lucia Ferro (9:05 A.M.)** So Thursday afternoon at the earliest. The press preview is Friday at ten.
      **Dev Anand (9:07 A.M.)** My crew needs eight hours for hanging and lighting. I can ask them to stay late on Thursday, if the budget allows.
      **Lucia Ferro (9:08 A.M.)** We came in under on the catalog.
      **Dev Anand (9:09 A.M.)** Good, I'll tell them. We'll put up the wall labels today to save time.
      **Sam Whitlow (9:11 A.M.)** The lender's representative must be present when the crates are opened. I'll see whether she can change her flight home.
    questions:
      - stem: 'Why must the paintings remain in their crates?'
        correct: 'To get used to indoor conditions'
        distractors:
          - 'To be counted by a customs officer'
          - 'To be hidden from the press'
          - 'To wait for new frames'
        explanation: >-
          Elles doivent s’adapter à l’humidité de la salle. La douane intervient avant.
        difficulty: 2
      - stem: 'At 9:08 A.M., what does Ms. Ferro mean when she writes, "We came in under on the catalog"?'
        correct: 'There is money for overtime.'
        distractors:
          - 'Too few catalogs were printed.'
          - 'A publication is behind schedule.'
          - 'The crew is listed in the catalog.'
        explanation: >-
          **Come in under** signifie dépenser moins que prévu. Elle répond sur le budget, pas sur le tirage.
        difficulty: 3
      - stem: 'What will Mr. Anand''s crew do today?'
        correct: 'Install some signs'
        distractors:
          - 'Open the crates'
          - 'Adjust the lighting'
          - 'Drive to the airport'
        explanation: >-
          Elle pose les cartels (**wall labels**). L’éclairage attendra jeudi.
        difficulty: 2
      - stem: 'What is suggested about the lender''s representative?'
        correct: 'She may need to extend her stay.'
        distractors:
          - 'She will speak at the press preview.'
          - 'She missed her flight.'
          - 'She works for customs.'
        explanation: >-
          On va lui demander de changer son vol de retour. Elle ne l’a pas manqué.
        difficulty: 2
  - id: toeic-5-p7-09
    passage: |
      **MEMO**
      **To:** All machine operators
      **From:** Patrice Gagnon, Plant Manager

      In January we will begin a six-month trial of a four-day week. — [1] —. Operators will work four ten-hour shifts instead of five eight-hour shifts, with no change in pay. The idea came from last spring's staff survey, in which many of you cited the cost of commuting.

      The plant itself will still run Monday through Friday. — [2] —. Half of you will be off on Mondays and half on Fridays. Give your supervisor your preference by November 15. — [3] —.

      We recognize that longer days can be tiring, so an extra twenty-minute break will be added each afternoon. In July, we will review output and accident figures before deciding whether to make the arrangement permanent. — [4] —. Anyone who cannot work the longer hours because of family obligations should speak to Human Resources.
    questions:
      - stem: 'What prompted the trial?'
        correct: 'Employee feedback'
        distractors:
          - 'A drop in orders'
          - 'A rise in accidents'
          - 'A new labor law'
        explanation: >-
          L’idée vient de l’enquête interne. Les accidents serviront à évaluer l’essai.
        difficulty: 1
      - stem: 'What will stay the same?'
        correct: 'Operators'' weekly hours'
        distractors:
          - 'The length of each shift'
          - 'The number of daily breaks'
          - 'Operators'' days off'
        explanation: >-
          Quatre fois dix heures égalent cinq fois huit. Une pause est ajoutée chaque jour.
        difficulty: 3
      - stem: 'The word "cited" in paragraph 1 is closest in meaning to'
        correct: 'mentioned'
        distractors:
          - 'summoned'
          - 'located'
          - 'rewarded'
        explanation: >-
          **Cite** signifie ici mentionner. « Located » correspond à son homophone **sited**.
        difficulty: 2
      - stem: 'In which position does this sentence best belong? "If too many people choose the same day, seniority will decide."'
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          La phrase suit la demande de préférence. Plus tôt, aucun choix de jour n’a été présenté.
        difficulty: 2
  - id: toeic-5-p7-10
    passage: |
      Dear Mr. Sandoval,

      For the past eight years, Keystone Couriers has carried samples from your veterinary clinics to the regional laboratory, and we value your business. I am writing to let you know that on September 1 we will become part of Arrow Medical Logistics.

      Your current rates will be honored until your contract ends next March, and your regular drivers will keep their routes. You will also gain a service we could not offer on our own: every container will carry a sensor, allowing you to check its temperature and location online.

      The only action required on your part concerns payment. Invoices dated after September 1 must be paid into a different bank account. For your security, we will not send these details by e-mail. Your account manager, Joy Tan, will bring them when she visits on August 20.

      Sincerely,
      Alan Pruitt, Owner
    questions:
      - stem: 'Why was the letter written?'
        correct: 'To announce a change of ownership'
        distractors:
          - 'To apologize for a lost sample'
          - 'To request an overdue payment'
          - 'To offer a contract renewal at lower rates'
        explanation: >-
          Keystone rejoint Arrow. Le paiement change de compte, mais n’est pas en retard.
        difficulty: 2
      - stem: 'What new benefit will Mr. Sandoval receive?'
        correct: 'The ability to monitor shipments'
        distractors:
          - 'More frequent pickups'
          - 'Larger containers'
          - 'Faster laboratory results'
        explanation: >-
          Un capteur donnera température et position. Les tournées ne changent pas.
        difficulty: 2
      - stem: 'How will Mr. Sandoval get the new account details?'
        correct: 'In person'
        distractors:
          - 'By e-mail'
          - 'From a Web site'
          - 'From his driver'
        explanation: >-
          Joy Tan les apportera. L’e-mail est exclu par sécurité.
        difficulty: 2
  - id: toeic-5-p7-11
    passage: |
      **Summit Safety Training — Spring Courses**

      | Course | Date | Fee per person |
      | --- | --- | --- |
      | Working at Heights | April 6 | $180 |
      | Forklift Operation | April 13 | $220 |
      | Electrical Hazards | April 20 | $160 |
      | Emergency First Aid | April 27 | $120 |

      All courses run from 8 A.M. to 4 P.M. at our Dayton center and end with a practical test. Certificates are valid for three years. For groups of eight or more, we can send an instructor to your workplace on a date of your choice at the same fee per person. Participants must bring their own protective footwear; all other equipment is supplied.

      ---

      **To:** Summit Safety Training
      **From:** Renata Silva, Silva Facades

      Hello,

      A client of ours, Mr. Boyd of Corner Developments, spoke highly of you. We have just won a contract to clean the exterior of a twenty-story tower, starting on April 5, and ten of my employees need to be certified to work on scaffolding and roofs before then. Could you teach them at our yard during the last week of March?

      Three of them are more comfortable in Portuguese than in English. They follow spoken instructions well, but translated handouts would be a great help.

      Renata Silva
    questions:
      - stem: 'What must participants bring?'
        correct: 'Safety shoes'
        distractors:
          - 'A packed lunch'
          - 'A previous certificate'
          - 'A helmet'
        explanation: >-
          **Protective footwear** désigne des chaussures de sécurité. Le reste du matériel est fourni.
        difficulty: 1
      - stem: 'How did Ms. Silva hear about Summit?'
        correct: 'From a customer'
        distractors:
          - 'From an employee'
          - 'From a brochure'
          - 'From an instructor'
        explanation: >-
          Mr. Boyd est son client. Ses salariés sont les futurs stagiaires.
        difficulty: 1
      - stem: 'How much will Ms. Silva most likely pay per person?'
        correct: '$180'
        distractors:
          - '$220'
          - '$160'
          - '$120'
        explanation: >-
          Échafaudages et toits relèvent du travail en hauteur. Les 220 $ concernent les chariots élévateurs.
        difficulty: 2
      - stem: 'Why will Summit probably agree to the dates Ms. Silva wants?'
        correct: 'Her group is large enough.'
        distractors:
          - 'Her yard is located in Dayton.'
          - 'She is a returning customer.'
          - 'She has offered a higher fee.'
        explanation: >-
          Dix personnes dépassent le seuil de huit. Le tarif reste le même.
        difficulty: 3
      - stem: 'What else does Ms. Silva ask for?'
        correct: 'Written materials in another language'
        distractors:
          - 'An interpreter for the test'
          - 'Advice on cleaning products'
          - 'A loan of some scaffolding'
        explanation: >-
          Elle souhaite des documents traduits. L’oral ne pose pas de problème.
        difficulty: 2
  - id: toeic-5-p7-12
    passage: |
      **Voltway Charging — Host a Station**

      Own a business with a parking lot? Voltway will install electric-car chargers at no cost to you and pay you 10 percent of the revenue. Drivers typically stay for forty minutes, and many spend that time shopping or eating. To qualify, a site must:

      - have at least twenty parking spaces
      - be within two kilometers of a highway exit
      - be lit throughout the night
      - offer restrooms during business hours

      After you apply, an engineer will visit within two weeks. Installation takes about five days, and hosts sign a seven-year agreement.

      ---

      **To:** Voltway Charging
      **From:** Hugh Brandon, Brandon Garden Center
      **Date:** May 9

      I would like to apply to be a host. We are 800 meters from Exit 12 and have sixty spaces. Our customer restrooms are next to the café, which is often half empty on weekdays; frankly, filling those tables interests me more than a share of the charging revenue. The lot's lamps are on a timer that switches them off at 10 P.M.

      Spring is our busiest season, and we cannot spare any spaces until it is over, so I would ask that no digging take place before July. Your engineer is welcome at any time.
    questions:
      - stem: 'What is indicated about Voltway''s hosts?'
        correct: 'They make a long-term commitment.'
        distractors:
          - 'They pay for the installation.'
          - 'They set their own charging prices.'
          - 'They must stay open all night.'
        explanation: >-
          Le contrat dure sept ans. Seul l’éclairage doit fonctionner toute la nuit.
        difficulty: 2
      - stem: 'What is Mr. Brandon''s main reason for applying?'
        correct: 'To attract more diners'
        distractors:
          - 'To charge his delivery vans'
          - 'To earn a share of the fees'
          - 'To enlarge his parking lot'
        explanation: >-
          Il veut remplir son café. La commission l’intéresse moins.
        difficulty: 2
      - stem: 'What will Mr. Brandon need to change in order to qualify?'
        correct: 'His lighting schedule'
        distractors:
          - 'The number of parking spaces'
          - 'The location of his restrooms'
          - 'His business hours'
        explanation: >-
          Ses lampes s’éteignent à 22 h, alors qu’il faut éclairer toute la nuit. Soixante places suffisent.
        difficulty: 3
      - stem: 'In the e-mail, the word "spare" in paragraph 2 is closest in meaning to'
        correct: 'give up'
        distractors:
          - 'forgive'
          - 'repair'
          - 'add on'
        explanation: >-
          **Spare** signifie ici se passer de. « Forgive » se rapproche d’un autre sens, épargner quelqu’un.
        difficulty: 3
      - stem: 'What will most likely happen in May?'
        correct: 'A site visit will take place.'
        distractors:
          - 'Chargers will be installed.'
          - 'A café will close.'
          - 'A highway exit will open.'
        explanation: >-
          Un ingénieur passe sous deux semaines après la demande du 9 mai. Les travaux attendront juillet.
        difficulty: 2
  - id: toeic-5-p7-13
    passage: |
      **Norvik Tools — Product Recall**

      We are recalling certain batteries sold with our cordless drills because the casing may crack in cold weather. No injuries have been reported. Check the first letter of the serial number on the underside of your battery.

      | Letter | Action |
      | --- | --- |
      | A or B | None; not affected |
      | C | Request a free protective sleeve |
      | D | Stop use and request a replacement |

      Do not mail batteries to us. Take them to any authorized dealer for recycling.

      ---

      **To:** Norvik Customer Care
      **From:** Stefan Wojcik, Wojcik Decking
      **Date:** November 6

      My company owns six of your drills. Four of the batteries have serial numbers starting with D, and the other two start with B. Your Web site says that replacements take three weeks. We are building an outdoor stage that must be ready for a winter fair on November 22, and I cannot keep six carpenters busy with two drills. Is there any faster solution?

      ---

      **To:** Stefan Wojcik
      **From:** Amy Laurent, Norvik Customer Care
      **Date:** November 7

      Dear Mr. Wojcik,

      We give priority to professional users. Your replacements will be waiting tomorrow at Miller Hardware on Dock Street, where you can hand in the old ones at the same time. As the standard battery is out of stock, we are supplying our extended model, which runs twice as long. It is slightly heavier but works with your existing chargers.
    questions:
      - stem: 'Why are the batteries being recalled?'
        correct: 'They can be damaged by low temperatures.'
        distractors:
          - 'They have injured several users.'
          - 'They take too long to charge.'
          - 'They have incorrect serial numbers.'
        explanation: >-
          Le boîtier peut se fendre au froid. Aucune blessure n’a été signalée.
        difficulty: 2
      - stem: 'How many batteries will Mr. Wojcik receive?'
        correct: 'Four'
        distractors:
          - 'Two'
          - 'Three'
          - 'Six'
        explanation: >-
          Seules les quatre batteries de série D sont remplacées. Les deux de série B ne sont pas touchées.
        difficulty: 2
      - stem: 'What is Mr. Wojcik concerned about?'
        correct: 'Missing a deadline'
        distractors:
          - 'Paying for postage'
          - 'Finding more carpenters'
          - 'Losing his warranty'
        explanation: >-
          La scène doit être prête le 22 novembre. Il manque de perceuses, pas de charpentiers.
        difficulty: 2
      - stem: 'What is suggested about Miller Hardware?'
        correct: 'It is an authorized Norvik dealer.'
        distractors:
          - 'It is sponsoring a winter fair.'
          - 'It sold Mr. Wojcik his drills.'
          - 'It manufactures protective sleeves.'
        explanation: >-
          Les batteries se déposent chez un revendeur agréé, et Miller les reprend. On ignore où il les a achetées.
        difficulty: 3
      - stem: 'What is true of the replacement batteries?'
        correct: 'They last longer between charges.'
        distractors:
          - 'They need a different charger.'
          - 'They weigh less than the old ones.'
          - 'They will arrive in three weeks.'
        explanation: >-
          Elles fonctionnent deux fois plus longtemps. Les chargeurs actuels conviennent.
        difficulty: 1
  - id: toeic-5-p7-14
    passage: |
      **Maritime Heritage Center — Spaces for Hire**

      | Space | Guests | Feature |
      | --- | --- | --- |
      | Chart Room | 30 | Projector |
      | Lighthouse Gallery | 70 | Harbor view |
      | Boat Hall | 150 | Historic vessels |
      | Quay Terrace | 200 | Open air |

      Spaces are available from 6 P.M., once the center has closed to the public. Food must be ordered from our partner, Saltwater Catering. Corporate members receive a complimentary guided tour for their guests.

      ---

      **To:** Maritime Heritage Center
      **From:** Bianca Rossi, Delmar Shipping
      **Date:** August 14

      I would like to reserve a space for our company's fiftieth anniversary dinner on October 9 or, failing that, October 16. We expect about 120 guests. Given the time of year, we would prefer to be indoors. Our founder, who lives in Singapore, will be making a speech, so we will need a microphone. Could you also tell me whether guests may leave their cars overnight?

      ---

      **Delmar Staff Bulletin — November**

      Thank you to everyone who celebrated with us on October 16. The evening began with a tour led by the center's curator, provided at no charge, during which several retired captains recognized a tugboat they had once worked on. Although a canceled flight kept founder Lim Wei from joining us, he addressed the room by video. Photographs can be ordered from Bianca Rossi until November 30.
    questions:
      - stem: 'What is stated about events at the center?'
        correct: 'They must use a particular caterer.'
        distractors:
          - 'They must end by 6 P.M.'
          - 'They are open to the public.'
          - 'They are limited to corporate members.'
        explanation: >-
          Les repas viennent de Saltwater Catering. 18 h est l’heure de début.
        difficulty: 1
      - stem: 'Where was the dinner most likely held?'
        correct: 'In the Boat Hall'
        distractors:
          - 'In the Chart Room'
          - 'In the Lighthouse Gallery'
          - 'On the Quay Terrace'
        explanation: >-
          C’est la seule salle couverte pour 120 personnes. La terrasse est en plein air.
        difficulty: 2
      - stem: 'What is suggested about the date of the dinner?'
        correct: 'It was Ms. Rossi''s second choice.'
        distractors:
          - 'It was changed because of a flight.'
          - 'It was the founder''s birthday.'
          - 'It fell on a public holiday.'
        explanation: >-
          Le 16 était sa solution de repli (**failing that**). Le vol annulé n’a pas déplacé le dîner.
        difficulty: 3
      - stem: 'What is probably true of Delmar Shipping?'
        correct: 'It is a corporate member of the center.'
        distractors:
          - 'It recently donated a tugboat.'
          - 'It is moving its offices to Singapore.'
          - 'It owns a catering business.'
        explanation: >-
          La visite gratuite est un avantage des entreprises membres. Rien ne dit qu’elle a donné le remorqueur.
        difficulty: 3
      - stem: 'What did Mr. Lim do on October 16?'
        correct: 'He spoke from another location.'
        distractors:
          - 'He led a tour of the center.'
          - 'He took photographs.'
          - 'He arrived late for the dinner.'
        explanation: >-
          Il s’est exprimé par vidéo. Il n’est pas venu du tout.
        difficulty: 2
  - id: toeic-5-p7-15
    passage: |
      **Greenline Transit — Graduate Engineering Program**

      Our two-year program begins each September. Participants spend six months in each of four departments, in this order: Track Maintenance, Signaling, Vehicle Design, and Station Planning. Each is paired with a senior engineer who acts as a mentor throughout. Applicants need an engineering degree and must be willing to work occasional nights. Those who move more than 100 kilometers to join us receive a $2,000 relocation payment.

      ---

      **To:** Keiko Arai
      **From:** Thomas Berger
      **Date:** February 20

      Dear Keiko,

      It is hard to believe that your first placement is nearly over. Your supervisor tells me that your method of spotting worn rails from camera images has saved many hours of inspection. As your mentor, I would like you to present it at the National Rail Forum on May 14. The company will pay your expenses. If you agree, send me a 200-word summary by March 1, and I will clear the absence with your next supervisor.

      ---

      **National Rail Forum — Speaker Profiles, May 14**

      **Keiko Arai, Greenline Transit** (Room C, 2:00 P.M.)
      Ms. Arai is this year's youngest speaker. Last summer, after graduating from Westmoor University, she moved 600 kilometers to join Greenline. Her software is now being tested by two other rail operators. Her talk will be followed by a demonstration in the exhibition area. Seating is limited, and places cannot be reserved.
    questions:
      - stem: 'What is required of program applicants?'
        correct: 'Flexibility about working hours'
        distractors:
          - 'Two years of experience'
          - 'A letter from a mentor'
          - 'A home within 100 kilometers'
        explanation: >-
          Il faut accepter quelques nuits. Deux ans est la durée du programme.
        difficulty: 2
      - stem: 'Why did Mr. Berger write to Ms. Arai?'
        correct: 'To invite her to give a talk'
        distractors:
          - 'To offer her a permanent position'
          - 'To ask her to inspect some rails'
          - 'To introduce her new supervisor'
        explanation: >-
          Il lui propose de présenter sa méthode. Le futur responsable n’est cité que pour l’absence.
        difficulty: 1
      - stem: 'In which department will Ms. Arai be working at the time of the forum?'
        correct: 'Signaling'
        distractors:
          - 'Track Maintenance'
          - 'Vehicle Design'
          - 'Station Planning'
        explanation: >-
          En mai, elle en est à son deuxième semestre. L’entretien des voies s’achève fin février.
        difficulty: 3
      - stem: 'What is most likely true about Ms. Arai?'
        correct: 'She received a relocation payment.'
        distractors:
          - 'She teaches at Westmoor University.'
          - 'She paid for her own trip to the forum.'
          - 'She has worked for three rail operators.'
        explanation: >-
          Ses 600 km dépassent le seuil de 100 km. Les deux autres opérateurs testent seulement son logiciel.
        difficulty: 2
      - stem: 'In the e-mail, the word "clear" is closest in meaning to'
        correct: 'get approval for'
        distractors:
          - 'wipe away'
          - 'make a profit on'
          - 'move out of'
        explanation: >-
          **Clear something with someone** signifie obtenir son accord. « Wipe away » correspond à effacer.
        difficulty: 3
