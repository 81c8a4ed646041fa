exam: TOEIC
part: '4'
collection: toeic-3
groups:
  - id: toeic-3-p4-01
    intro: announcement
    script: |
      W: Good afternoon, passengers, and welcome aboard this express service to Northbridge. Because of repairs to the track, we'll be traveling more slowly than usual, and we now expect to arrive about twenty minutes late. If you're connecting to the airport train, don't worry. It will be held for you. Please note that the platform at our next stop, Elmhurst, is shorter than this train. Anyone getting off there should move to the front four cars now, as the rear doors will not open. The café in car six is serving hot drinks and snacks, but today it can accept cash only.
    questions:
      - stem: Why will the train be late?
        correct: Maintenance is being done.
        distractors:
          - It is waiting for another train.
          - A door is not working.
          - The weather is bad.
        explanation: >-
          Des travaux sur la voie l’obligent à ralentir. C’est le train de l’aéroport qui attendra celui-ci.
        difficulty: 1
      - stem: What should passengers for Elmhurst do?
        correct: Walk toward the front
        distractors:
          - Change to an airport train
          - Use the rear doors
          - Speak to a conductor
        explanation: >-
          Ils doivent gagner les quatre voitures de tête. Les portes arrière resteront fermées.
        difficulty: 2
      - stem: What does the speaker say about the café?
        correct: It is not taking cards.
        distractors:
          - It has run out of hot drinks.
          - It will close soon.
          - It has moved to another car.
        explanation: >-
          **Cash only** signifie que les cartes sont refusées. Les boissons chaudes sont bien servies.
        difficulty: 2
  - id: toeic-3-p4-02
    intro: telephone message
    script: |
      M: Hi, Bernadette, it's Luis. I'm at the new store, getting ready for Saturday's grand opening. The shelves are up and the stock has arrived, so things are looking good inside. But the sign company just came to install our name over the door, and they've spelled Bernadette with one T. They've admitted that it's their mistake, but a new sign will take two weeks. Now, I know you wanted everything to be perfect, but the invitations have already gone out. I can get a cloth banner printed by Friday for about eighty dollars. Call me back and let me know if that's okay.
    questions:
      - stem: What is the speaker preparing for?
        correct: The opening of a shop
        distractors:
          - A retirement dinner
          - A safety inspection
          - An annual stock count
        explanation: >-
          Il prépare l’inauguration de samedi. Le stock vient d’arriver, il ne s’agit pas d’un inventaire.
        difficulty: 1
      - stem: What problem does the speaker mention?
        correct: A name is misspelled.
        distractors:
          - Some shelves are missing.
          - A door will not close.
          - Some stock is damaged.
        explanation: >-
          Il manque un T sur l’enseigne. Les étagères sont déjà montées.
        difficulty: 1
      - stem: What does the speaker imply when he says, "the invitations have already gone out"?
        correct: An event should not be postponed.
        distractors:
          - A guest list cannot be shortened.
          - The invitations contain an error too.
          - He has finished his work early.
        explanation: >-
          Les invités étant prévenus, on ne peut pas attendre la nouvelle enseigne. La faute ne concerne que l’enseigne.
        difficulty: 3
  - id: toeic-3-p4-03
    intro: excerpt from a meeting
    script: |
      W: The last item on the agenda is our mentoring program. When people leave the firm, we ask them why, and the most common answer from junior staff is that they didn't know how to move ahead here. So starting in January, every new employee will be paired with an experienced manager from a different department. The commitment is small, just one lunch a month, which the company will pay for. So far, we have twenty new employees and only eight mentors. If you've been here for at least five years, please consider helping. I'm passing around a sheet, so just add your name.
    questions:
      - stem: What is the program intended to do?
        correct: Keep junior employees at the firm
        distractors:
          - Attract new clients
          - Reduce spending on meals
          - Combine several departments
        explanation: >-
          Le mentorat répond au motif de départ des jeunes salariés. Les binômes mêlent les services sans les fusionner.
        difficulty: 3
      - stem: What will the company pay for?
        correct: Monthly meals
        distractors:
          - Evening courses
          - Travel expenses
          - Annual bonuses
        explanation: >-
          Elle prend en charge un déjeuner par mois. Aucune prime n’est promise aux mentors.
        difficulty: 1
      - stem: Who is eligible to volunteer?
        correct: Staff with five years of service
        distractors:
          - Employees who were hired in January
          - Recently retired managers
          - Anyone in the speaker's team
        explanation: >-
          Il faut au moins cinq ans d’ancienneté. Janvier est le début du programme.
        difficulty: 2
  - id: toeic-3-p4-04
    intro: advertisement
    script: |
      M: Tired of eating the same sandwich at your desk every day? Let Lunch Loop bring the city's best restaurants to your office. Each weekday, we feature a different local kitchen. Just order by ten thirty, and your meal will arrive by noon. And unlike other delivery services, we leave no trash behind. Every dish comes in a glass container, which our cyclists pick up the next day to be washed and used again. We currently serve the financial district, and we'll be adding the waterfront in June. Get five coworkers to sign up with you, and you'll all eat free on your first Friday.
    questions:
      - stem: According to the speaker, how is Lunch Loop different from its competitors?
        correct: Its packaging is reused.
        distractors:
          - Its deliveries are faster.
          - It runs its own kitchen.
          - It operates on weekends.
        explanation: >-
          Les boîtes en verre sont reprises et lavées. Les plats viennent de restaurants locaux, pas de sa propre cuisine.
        difficulty: 2
      - stem: What will happen in June?
        correct: A service area will expand.
        distractors:
          - A restaurant will be renovated.
          - Prices will be lowered.
          - A cycling race will be held.
        explanation: >-
          Le front de mer sera ajouté à la zone desservie. Les cyclistes sont les livreurs.
        difficulty: 2
      - stem: How can listeners get a free meal?
        correct: By registering with colleagues
        distractors:
          - By ordering before ten thirty
          - By returning five containers
          - By writing a review
        explanation: >-
          Il faut s’inscrire avec cinq collègues. 10 h 30 est l’heure limite de toute commande.
        difficulty: 2
  - id: toeic-3-p4-05
    intro: talk
    script: |
      W: Hello, everyone, and thanks for coming to this open house at Juniper Court. The apartment we're standing in is our two-bedroom model. All the furniture is just for display, but the kitchen appliances are included. One thing you can't see is the solar panels on the roof. Thanks to those, residents in our first building pay about half as much for electricity as their neighbors. Now, several of you have asked about the noise from the construction next door. I understand, but that work ends in May, and you'd be moving in in August. Please look around, and pick up a floor plan as you leave.
    questions:
      - stem: What comes with the apartments?
        correct: Kitchen equipment
        distractors:
          - Bedroom furniture
          - Free electricity
          - A roof terrace
        explanation: >-
          L’électroménager est inclus. Les meubles ne sont là que pour la présentation.
        difficulty: 2
      - stem: What benefit does the speaker emphasize?
        correct: Lower utility bills
        distractors:
          - Friendly neighbors
          - Convenient parking
          - Large windows
        explanation: >-
          Les panneaux solaires divisent la facture d’électricité par deux. Les voisins ne servent que de comparaison.
        difficulty: 2
      - stem: Why does the speaker say, "that work ends in May"?
        correct: To reassure the listeners
        distractors:
          - To apologize for a delay
          - To recruit construction workers
          - To suggest visiting again later
        explanation: >-
          Le chantier sera fini avant l’emménagement, donc le bruit ne les gênera pas. Elle n’annonce aucun retard.
        difficulty: 2
  - id: toeic-3-p4-06
    intro: broadcast
    script: |
      M: And now for your Radio Seven travel update. Drivers heading downtown should stay away from Market Street, where stalls are being set up for this weekend's international food festival. The street will be closed until Monday morning, and traffic is already heavy on the surrounding roads. If you're planning to go to the festival, and organizers expect some fifty thousand people to do so, the city is making all buses free on Saturday and Sunday. Our own morning host, Tina Marsh, will be there tomorrow to judge the cooking contest, so come and say hello. I'll be back with another update in thirty minutes.
    questions:
      - stem: Why is Market Street closed?
        correct: An event is being set up.
        distractors:
          - A traffic accident has occurred.
          - The road is being widened.
          - A film is being made.
        explanation: >-
          On installe les stands d’un festival. Les bouchons sont la conséquence de la fermeture, sans accident.
        difficulty: 1
      - stem: What will the city do this weekend?
        correct: Offer free public transportation
        distractors:
          - Open additional parking lots
          - Extend store hours
          - Hand out meal vouchers
        explanation: >-
          Les bus seront gratuits samedi et dimanche. La gratuité ne concerne pas les repas.
        difficulty: 1
      - stem: Who is Tina Marsh?
        correct: A radio presenter
        distractors:
          - A festival organizer
          - A professional chef
          - A city official
        explanation: >-
          **Our own morning host** désigne l’animatrice de la matinale. Juger un concours de cuisine ne fait pas d’elle une cheffe.
        difficulty: 2
  - id: toeic-3-p4-07
    intro: instructions
    script: |
      M: Before you start cleaning rooms on your own, let me show you how we use these tablets. Each morning, you'll see a list of your rooms. The ones in red belong to guests who are arriving early, so always do those first. When you finish a room, tap the green button, and the front desk will know right away that it's ready. If you find something broken, like a lamp or a faucet, don't try to describe it. Just take a picture, and it'll go straight to the maintenance team. At the end of your shift, please plug your tablet in here so that it's charged for tomorrow.
    questions:
      - stem: Who most likely are the listeners?
        correct: Hotel housekeepers
        distractors:
          - Computer technicians
          - Front desk clerks
          - Maintenance workers
        explanation: >-
          Ils vont nettoyer les chambres. La réception et la maintenance reçoivent leurs signalements.
        difficulty: 1
      - stem: What does the color red indicate?
        correct: A task has priority.
        distractors:
          - A room is ready for guests.
          - A battery is low.
          - An item is broken.
        explanation: >-
          Les chambres en rouge sont à faire en premier. C’est le bouton vert qui signale une chambre prête.
        difficulty: 2
      - stem: How should the listeners report damage?
        correct: By sending a photograph
        distractors:
          - By writing a description
          - By calling the front desk
          - By pressing a green button
        explanation: >-
          Il suffit de prendre une photo. Il leur dit justement de ne pas décrire le problème.
        difficulty: 1
  - id: toeic-3-p4-08
    intro: telephone message
    script: |
      W: Hello, Mr. Okonkwo. This is Freya Dahl from Castle Bank, calling about your mortgage application. The good news is that the house has been valued at the price you agreed to pay, so there's no problem there. However, I can't give final approval yet, because the pay statement you gave us is from last year. We need one from the past three months. You don't have to come in. You can simply upload it through our secure Web site. I should mention that the interest rate we offered you is guaranteed only until Friday, and our rates have gone up since you applied.
    questions:
      - stem: What is the listener trying to do?
        correct: Finance a home purchase
        distractors:
          - Apply for a job at a bank
          - Sell a house
          - Open a savings account
        explanation: >-
          **Mortgage** désigne un prêt immobilier. Il achète la maison, il ne la vend pas.
        difficulty: 1
      - stem: What does the speaker need?
        correct: A more recent document
        distractors:
          - A second property valuation
          - An original signature
          - A larger deposit
        explanation: >-
          Son bulletin de paie date de l’an dernier. L’estimation de la maison ne pose aucun problème.
        difficulty: 2
      - stem: What does the speaker imply when she says, "our rates have gone up since you applied"?
        correct: A delay could be costly.
        distractors:
          - An application has been rejected.
          - The listener should try another bank.
          - A bill was calculated incorrectly.
        explanation: >-
          Passé vendredi, il perdrait son taux avantageux. Le dossier est en attente, pas refusé.
        difficulty: 3
  - id: toeic-3-p4-09
    intro: announcement
    script: |
      W: Attention, Bellamy's shoppers. This week we're celebrating fifty years in business, and we have special events every day. In just fifteen minutes, television chef Marcus Oyelaran will be showing you how to prepare three quick weeknight dinners. The demonstration was going to be held in our kitchenware department, but so many of you have signed up that we've moved it to electronics, where you'll be able to follow every step on the big screens. Afterward, everyone will get to taste the results. And don't forget, if you spend over fifty dollars today, take your receipt to the service desk to collect a free shopping bag.
    passage: |
      | Floor | Department |
      | --- | --- |
      | 1 | Beauty |
      | 2 | Clothing |
      | 3 | Kitchenware |
      | 4 | Electronics |
    questions:
      - stem: What is the store celebrating?
        correct: An anniversary
        distractors:
          - A new department
          - An industry award
          - A national holiday
        explanation: >-
          Le magasin fête ses cinquante ans. Aucun rayon n’est inauguré.
        difficulty: 1
      - stem: Look at the graphic. On which floor will the demonstration take place?
        correct: Floor 4
        distractors:
          - Floor 1
          - Floor 2
          - Floor 3
        explanation: >-
          Elle est déplacée au rayon électronique. Le troisième étage était le lieu prévu au départ.
        difficulty: 2
      - stem: How can shoppers get a gift?
        correct: By spending a certain amount
        distractors:
          - By signing up for a cooking class
          - By sharing a recipe
          - By arriving early
        explanation: >-
          Un sac est offert au-delà de 50 $ d’achats. Les inscriptions concernent la démonstration.
        difficulty: 1
  - id: toeic-3-p4-10
    intro: excerpt from a meeting
    script: |
      M: As you all know, the company that supplies coffee to our cafés is closing when its owner retires next month. I've compared four possible replacements. It's tempting to go with the cheapest, but our cafés have very little storage space, and we can't hold more than about seven days' worth of beans. On the other hand, a delivery every morning is more than we need, and we'd be paying extra for it. So I think the choice is clear. Still, I won't sign anything until you've tried the coffee. There's a pot at the back of the room, so please pour yourselves a cup.
    passage: |
      | Supplier | Price per kilo | Delivery |
      | --- | --- | --- |
      | Altura | $16 | Monthly |
      | Bean Street | $18 | Every two weeks |
      | Corvo | $21 | Weekly |
      | Dawn Roast | $24 | Daily |
    questions:
      - stem: Why is a new supplier needed?
        correct: The current one is going out of business.
        distractors:
          - Customers have complained about the taste.
          - Prices have risen sharply.
          - Deliveries are often late.
        explanation: >-
          Le fournisseur ferme au départ en retraite de son patron. La qualité du café n’est pas en cause.
        difficulty: 2
      - stem: Look at the graphic. Which supplier does the speaker prefer?
        correct: Corvo
        distractors:
          - Altura
          - Bean Street
          - Dawn Roast
        explanation: >-
          Sept jours de stock au plus, sans livraison quotidienne : il reste la livraison hebdomadaire. Altura est le moins cher, mais ne livre qu’une fois par mois.
        difficulty: 3
      - stem: What will the listeners do next?
        correct: Sample a product
        distractors:
          - Sign an agreement
          - Clear out a storeroom
          - Plan a retirement party
        explanation: >-
          Ils vont goûter le café. La signature n’aura lieu qu’après.
        difficulty: 1
