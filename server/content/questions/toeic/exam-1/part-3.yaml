exam: TOEIC
part: '3'
collection: toeic-1
groups:
  - id: toeic-1-p3-01
    script: |
      W: Good evening. I have a reservation under the name Lindqvist. I know I booked two nights, but my client has added a meeting on Friday. Could I stay a third night?
      M: Let me check. We do have space, but your room is reserved for a tour group from Thursday. I could put you on the sixth floor for the whole stay, so you won't have to move.
      W: That would be perfect. Is the rate the same?
      M: Exactly the same. Now I just need to see a passport or driver's license, and then I'll prepare your key.
    questions:
      - stem: Where does the conversation most likely take place?
        correct: At a hotel
        distractors:
          - At a travel agency
          - At an airport
          - At a law firm
        explanation: >-
          Nuits, chambre et clé situent la scène à la réception d’un hôtel. Le groupe de touristes ne fait pas du lieu une agence de voyages.
        difficulty: 1
      - stem: What does the woman want to do?
        correct: Extend her stay
        distractors:
          - Join a guided tour
          - Reserve a meeting room
          - Get a lower rate
        explanation: >-
          **Stay a third night** revient à prolonger le séjour. La réunion est la cause de sa demande, pas une salle à réserver.
        difficulty: 1
      - stem: What does the man ask for?
        correct: Some identification
        distractors:
          - A confirmation number
          - A credit card
          - A room key
        explanation: >-
          Passeport et permis sont des pièces d’identité. La clé, c’est lui qui va la préparer.
        difficulty: 1
  - id: toeic-1-p3-02
    script: |
      M: Hi, I bought this coffee maker here last week, and water leaks from the bottom every time I use it.
      W: I'm sorry about that. I can exchange it for you if you have the receipt.
      M: That's the thing. I've looked everywhere, and I think I threw it away with the box.
      W: Well, are you a member of our rewards program? If so, the purchase will be in our system.
      M: Yes, I joined last year.
      W: Great. Just type your phone number on this keypad, and I'll have someone bring a new machine from the stockroom.
    questions:
      - stem: What problem does the man report?
        correct: An appliance is faulty.
        distractors:
          - A delivery is late.
          - A price was wrong.
          - A box was damaged.
        explanation: >-
          La cafetière fuit : l’appareil est défectueux. Le carton a été jeté, pas abîmé.
        difficulty: 1
      - stem: Why does the woman ask about a rewards program?
        correct: To locate a purchase record
        distractors:
          - To offer a discount
          - To sign up a new member
          - To conduct a survey
        explanation: >-
          **The purchase will be in our system** : elle veut retrouver l’achat sans ticket. Elle ne propose aucune adhésion.
        difficulty: 2
      - stem: What will the man most likely do next?
        correct: Enter a number
        distractors:
          - Call a manufacturer
          - Go to the stockroom
          - Look for his receipt
        explanation: >-
          Elle lui demande de taper son numéro de téléphone. C’est un employé qui ira dans la réserve.
        difficulty: 2
  - id: toeic-1-p3-03
    script: |
      W: Tomas, have you finished proofreading the gardening book? It's supposed to go to the printer on Wednesday.
      M: Almost. But I noticed that several photos in chapter four don't match their captions. I need the author to tell me which plants they show.
      W: Can you call her this afternoon?
      M: She's hiking in Patagonia until the twentieth.
      W: Oh, I'd forgotten. Well, we can't delay the book. The stores want it in time for spring. My neighbor teaches botany at the university, and I'm sure he could identify them. Send me those pages, and I'll ask him tonight.
    questions:
      - stem: What industry do the speakers most likely work in?
        correct: Publishing
        distractors:
          - Landscaping
          - Tourism
          - Higher education
        explanation: >-
          Relecture, autrice et imprimeur relèvent de l’édition. Le jardinage n’est que le sujet du livre.
        difficulty: 1
      - stem: What does the man imply when he says, "She's hiking in Patagonia until the twentieth"?
        correct: The author cannot be reached.
        distractors:
          - The author is researching a new book.
          - He would like to take time off.
          - More photos will arrive soon.
        explanation: >-
          Il répond ainsi à « peux-tu l’appeler ? » : elle est injoignable. Rien ne dit que ce voyage sert à un livre.
        difficulty: 3
      - stem: What does the woman say she will do?
        correct: Consult an expert
        distractors:
          - Postpone a release date
          - Remove a chapter
          - Visit some stores
        explanation: >-
          Son voisin enseigne la botanique : c’est un spécialiste. Elle exclut tout report (**we can’t delay**).
        difficulty: 2
  - id: toeic-1-p3-04
    intro: conversation with three speakers
    script: |
      W: So, this is the last of the three offices I wanted to show you. What do you think?
      M: It's bright, and I like being so close to the train station. Most of our architects don't drive.
      M2: I agree, but we're hiring five more people next year. I'm not sure they'd all fit.
      W: Actually, the tenant next door is leaving in January, and the owner is willing to remove the wall between the two units.
      M2: That could work. We'd need to know the combined rent, though.
      W: Of course. I'll speak to the owner and e-mail you a figure by tomorrow.
    questions:
      - stem: Who most likely is the woman?
        correct: A real estate agent
        distractors:
          - An architect
          - A building contractor
          - A recruiter
        explanation: >-
          Elle fait visiter des bureaux et sert d’intermédiaire avec le propriétaire. Les architectes travaillent pour ses clients.
        difficulty: 1
      - stem: What concern is mentioned about the office?
        correct: It may be too small.
        distractors:
          - It is far from public transportation.
          - It is poorly lit.
          - It has no parking.
        explanation: >-
          **I’m not sure they’d all fit** exprime un doute sur la place. La gare, elle, est toute proche.
        difficulty: 2
      - stem: What will the woman send by tomorrow?
        correct: A price
        distractors:
          - A floor plan
          - A signed lease
          - A list of tenants
        explanation: >-
          **A figure** désigne ici le montant du loyer des deux lots. Ce n’est pas un dessin ni un plan.
        difficulty: 2
  - id: toeic-1-p3-05
    script: |
      M: Thanks for calling Norbury Bank. How can I help?
      W: Hi. I just tried to pay for a train ticket, and my card was declined. I know there's plenty of money in the account.
      M: Let me take a look. Ah, I see. The card was frozen automatically because it was used outside the country this morning.
      W: That was me. I'm in Vienna for a trade show.
      M: In that case, I'll reactivate it right away. For your next trip, I'd suggest downloading our mobile app. You can enter your travel dates there, and this won't happen again.
    questions:
      - stem: Why is the woman calling?
        correct: A payment was refused.
        distractors:
          - A card has been stolen.
          - A ticket has the wrong date on it.
          - An account is empty.
        explanation: >-
          **Declined** signifie « refusée ». La carte n’a pas été volée : c’est bien elle qui l’a utilisée.
        difficulty: 1
      - stem: Why is the woman in Vienna?
        correct: To attend a business event
        distractors:
          - To visit relatives
          - To open an office
          - To take a vacation
        explanation: >-
          Un **trade show** est un salon professionnel. Le billet de train ne suffit pas à conclure à des vacances.
        difficulty: 1
      - stem: What does the man recommend?
        correct: Installing an application
        distractors:
          - Carrying more cash
          - Changing her travel dates
          - Ordering a second card
        explanation: >-
          Il conseille de télécharger l’application. Il faut y saisir ses dates de voyage, pas les modifier.
        difficulty: 2
  - id: toeic-1-p3-06
    script: |
      W: Marco, our fish supplier just called. Because of the storm, the boats didn't go out, so there's no sea bass today.
      M: But that's tonight's special, and we have sixty reservations.
      W: I know. What about the mushroom risotto you made for the staff last week? Everybody loved it, and we already have all the ingredients.
      M: That's true, and it's easy to prepare in large amounts. All right, I'll get started. The menus have already been printed, though.
      W: Don't worry about that. I'm meeting with the servers at four, and I'll have them mention the change at each table.
    questions:
      - stem: What caused a problem?
        correct: Bad weather
        distractors:
          - A broken refrigerator
          - A booking error
          - A staff shortage
        explanation: >-
          La tempête a retenu les bateaux au port. Les soixante réservations ne sont pas une erreur.
        difficulty: 1
      - stem: What does the woman suggest?
        correct: Serving a different dish
        distractors:
          - Changing suppliers
          - Closing early
          - Hiring a cook
        explanation: >-
          Elle propose le risotto à la place du bar. Elle ne cherche pas d’autre fournisseur, car tous les ingrédients sont là.
        difficulty: 2
      - stem: What will the woman do at four o'clock?
        correct: Speak to some employees
        distractors:
          - Print new menus
          - Buy ingredients
          - Set the tables
        explanation: >-
          **Meeting with the servers** : elle parlera aux serveurs. Les menus ne seront pas réimprimés.
        difficulty: 2
  - id: toeic-1-p3-07
    script: |
      M: Priya, I'm trying to submit my expenses from the Denver trip, but the new software keeps rejecting the form.
      W: Did you attach pictures of your receipts? It won't accept anything without them.
      M: I did. It says something about a missing project code.
      W: Oh, that's a new requirement. They explained it at Monday's training session.
      M: I was still in Denver on Monday. Do you know where I can find the codes?
      W: They're all listed in the handout. I'll make you a copy. But do it today, or you won't be paid back until next month.
    questions:
      - stem: What is the man trying to do?
        correct: Request reimbursement
        distractors:
          - Book a business trip
          - Install software
          - Edit some pictures
        explanation: >-
          **Submit my expenses**, c’est déposer une note de frais. Le voyage à Denver a déjà eu lieu.
        difficulty: 2
      - stem: Why did the man miss a training session?
        correct: He was out of town.
        distractors:
          - He was ill.
          - He had not been invited.
          - He forgot the date.
        explanation: >-
          Il était encore à Denver lundi. Rien n’indique un oubli.
        difficulty: 2
      - stem: What does the woman offer to do?
        correct: Copy a document
        distractors:
          - Approve a payment
          - Call technical support
          - Lead a workshop
        explanation: >-
          Elle va photocopier le **handout**, le support distribué. Elle évoque le remboursement sans le valider elle-même.
        difficulty: 1
  - id: toeic-1-p3-08
    intro: conversation with three speakers
    script: |
      M: I've been going over last quarter's numbers, and sales at our Riverside store are down twelve percent.
      W: That doesn't surprise me. Ever since the city started repairing the bridge, it's been hard for shoppers to get there.
      M2: And the work won't be finished until November. What if we offered free home delivery to customers in that area?
      M: I like it, but could we afford the extra drivers?
      W: We wouldn't need any. Our warehouse vans are hardly used in the afternoons, and the drivers are already on duty.
      M: Good point. Let's try it for a month and then review the results.
    questions:
      - stem: What are the speakers mainly discussing?
        correct: A drop in sales
        distractors:
          - A store opening
          - A warehouse inspection
          - A hiring plan
        explanation: >-
          Tout part de la baisse de 12 % des ventes. L’embauche de chauffeurs est évoquée puis écartée.
        difficulty: 1
      - stem: According to the woman, what is affecting customers?
        correct: Construction work
        distractors:
          - Higher delivery charges
          - Shorter hours
          - A new competitor
        explanation: >-
          La réparation du pont gêne l’accès au magasin. La livraison est la solution proposée, pas la cause.
        difficulty: 2
      - stem: What do the speakers decide to do?
        correct: Test a new service
        distractors:
          - Buy additional vans
          - Close a location
          - Complain to the city
        explanation: >-
          **Let’s try it for a month** annonce un essai de la livraison gratuite. Les camionnettes existantes suffisent.
        difficulty: 2
  - id: toeic-1-p3-09
    script: |
      W: Kenji, are you still organizing Helen's retirement party? I'd be glad to help.
      M: Thanks. I've booked the terrace at the Marlow Café for the eighteenth, and the invitations have gone out. I was about to order a cake from the bakery downstairs.
      W: You know, my sister is a pastry chef.
      M: Really? Do you think she'd have time? It would be for about forty people.
      W: I'll text her now. What about a gift?
      M: Everyone's contributed, and we're getting Helen a camera. She's always saying she wants to photograph birds once she has more free time.
    questions:
      - stem: What are the speakers planning?
        correct: A celebration for a colleague
        distractors:
          - The opening of a café
          - A cooking class
          - A client dinner
        explanation: >-
          Ils préparent le pot de départ en retraite de Helen. Le café n’est que le lieu réservé.
        difficulty: 1
      - stem: Why does the woman say, "my sister is a pastry chef"?
        correct: To propose an alternative
        distractors:
          - To decline an invitation
          - To explain where she learned to bake
          - To recommend a job candidate
        explanation: >-
          Elle suggère de confier le gâteau à sa sœur plutôt qu’à la boulangerie. Il n’y a aucun poste à pourvoir.
        difficulty: 3
      - stem: What does the man say about Helen?
        correct: She wants to take up a hobby.
        distractors:
          - She has contributed some money.
          - She is moving abroad.
          - She chose the location.
        explanation: >-
          Elle veut photographier les oiseaux quand elle aura du temps. Ce sont ses collègues qui ont cotisé.
        difficulty: 2
  - id: toeic-1-p3-10
    script: |
      M: Hello, I reserved a compact car for the weekend, but two more coworkers have decided to come with me. Do you have anything bigger?
      W: We have a minivan available. It's twenty dollars more per day.
      M: That's fine. We'll be coming back quite late on Sunday, probably around eleven. Will anyone be here?
      W: No, we close at eight. But you can park in any marked space and drop the keys in the box beside the entrance. Just remember to fill the tank first, or there's an additional charge. The nearest gas station is on Alder Road.
    questions:
      - stem: Why does the man need a different vehicle?
        correct: His group has grown.
        distractors:
          - He has heavy equipment.
          - His budget has been reduced.
          - His trip is longer than planned.
        explanation: >-
          Deux collègues de plus l’accompagnent. Il ne parle ni de bagages ni de matériel.
        difficulty: 1
      - stem: What does the man ask about?
        correct: An after-hours return
        distractors:
          - Insurance coverage
          - A weekend discount
          - Driving directions
        explanation: >-
          Il rentrera vers 23 h et demande s’il y aura quelqu’un. L’adresse de la station est donnée sans qu’il la demande.
        difficulty: 2
      - stem: What does the woman remind the man to do?
        correct: Buy fuel
        distractors:
          - Show his license
          - Pay for parking
          - Lock the entrance
        explanation: >-
          **Fill the tank** signifie « faire le plein ». Le supplément concerne le carburant, pas le stationnement.
        difficulty: 2
  - id: toeic-1-p3-11
    script: |
      W: Sorry I'm late, Owen. The bus was stuck in traffic for ages. Have we missed our train?
      M: No, don't worry. We're not taking the one to Ashford anymore. The client called and asked us to meet at their Carlow factory instead, so I've already exchanged our tickets.
      W: Oh, good. Then I have time to get a coffee. Did you bring the fabric samples?
      M: They're in my suitcase. But I'd like to go over the pricing slides once more on the way. I reserved seats with a table so that we can use the laptop.
    passage: |
      | Destination | Departure | Platform |
      | --- | --- | --- |
      | Ashford | 9:10 | 2 |
      | Belmont | 9:25 | 5 |
      | Carlow | 9:40 | 7 |
      | Dunmore | 9:55 | 8 |
    questions:
      - stem: Why was the woman late?
        correct: The roads were congested.
        distractors:
          - She went to the wrong station.
          - She stopped for coffee.
          - A client called her.
        explanation: >-
          **Stuck in traffic** veut dire « pris dans les bouchons ». Le café, elle va le prendre maintenant.
        difficulty: 1
      - stem: Look at the graphic. Which platform will the speakers go to?
        correct: Platform 7
        distractors:
          - Platform 2
          - Platform 5
          - Platform 8
        explanation: >-
          Le rendez-vous est déplacé à Carlow, desservi depuis le quai 7. Le quai 2 correspond à Ashford, la destination abandonnée.
        difficulty: 2
      - stem: What does the man want to do on the train?
        correct: Review a presentation
        distractors:
          - Sort some samples
          - Have breakfast
          - Phone a factory
        explanation: >-
          **Go over the slides**, c’est revoir la présentation. Les échantillons restent dans sa valise.
        difficulty: 2
  - id: toeic-1-p3-12
    script: |
      M: Nadia, the director has approved our request for new chairs for the call center. Have you had a chance to look at the catalog?
      W: Yes. I liked the one with the headrest, but it's over our budget. And in the staff survey, the main complaint was that people can't raise or lower the arms on their chairs.
      M: Then let's get the model that solves that problem. We'll need thirty of them. What should we do with the old ones?
      W: The community center on Pine Street is looking for furniture. I'll call and ask whether they'd like to have them.
    passage: |
      | Chair model | Feature | Price |
      | --- | --- | --- |
      | Arden | Stackable | $85 |
      | Brio | Leather seat | $140 |
      | Corso | Adjustable arms | $175 |
      | Delta | Headrest | $210 |
    questions:
      - stem: How did the woman learn about employees' opinions?
        correct: From a questionnaire
        distractors:
          - From the director
          - From a department meeting
          - From a phone call
        explanation: >-
          Elle cite le **staff survey**, une enquête interne. Le directeur a seulement validé l’achat.
        difficulty: 2
      - stem: Look at the graphic. How much will the speakers pay per chair?
        correct: '$175'
        distractors:
          - '$85'
          - '$140'
          - '$210'
        explanation: >-
          Les salariés veulent des accoudoirs réglables : c’est le modèle Corso. Celui à 210 $ dépasse le budget.
        difficulty: 2
      - stem: What will the woman call about?
        correct: Making a donation
        distractors:
          - Renting a room
          - Getting a bulk discount
          - Repairing some furniture
        explanation: >-
          Elle veut offrir les vieilles chaises au centre associatif. Il n’est pas question de les réparer.
        difficulty: 2
  - id: toeic-1-p3-13
    script: |
      W: Good morning. I have an interview at ten with Mr. Sato. It's for a position as a translator.
      M: Welcome. Please sign the visitor log. Just so you know, the directory behind me is out of date. The translation agency and the insurance company switched floors last week.
      W: Thanks for telling me. Also, I left my car in the garage under the building. Is there a charge for that?
      M: Not for visitors. Have your ticket stamped upstairs before you leave, and the gate will open automatically. Here's your badge. The elevators are just past the plants on your left.
    passage: |
      | Floor | Business |
      | --- | --- |
      | 2 | Halden Dental Clinic |
      | 3 | Moss Accounting |
      | 4 | Quill Translation |
      | 5 | Verity Insurance |
    questions:
      - stem: Why is the woman visiting the building?
        correct: To interview for a job
        distractors:
          - To buy insurance
          - To see a dentist
          - To deliver a document
        explanation: >-
          Elle a un entretien pour un poste de traductrice. L’assureur n’est cité que pour le changement d’étage.
        difficulty: 1
      - stem: Look at the graphic. Which floor will the woman go to?
        correct: Floor 5
        distractors:
          - Floor 2
          - Floor 3
          - Floor 4
        explanation: >-
          L’agence de traduction a échangé ses locaux avec l’assureur : elle est au cinquième. Le quatrième est l’indication périmée du panneau.
        difficulty: 3
      - stem: How can the woman avoid a fee?
        correct: By getting a ticket stamped
        distractors:
          - By returning her visitor badge
          - By leaving before noon
          - By parking on the street
        explanation: >-
          Il lui dit de faire tamponner son ticket de parking. Le badge ne sert qu’à la visite.
        difficulty: 2
