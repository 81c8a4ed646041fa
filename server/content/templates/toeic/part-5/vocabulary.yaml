exam: TOEIC
part: '5'
templates:
  - id: p5-finance-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please pay the attached _____ within thirty days. | invoice | receipt | inventory | income | facture
          - Return the item for a full _____. | refund | fund | debt | fare | remboursement
          - The bakery took out a _____ to buy new ovens. | loan | lender | rent | wage | prêt
          - Tenants pay a security _____ before moving in. | deposit | caution | withdrawal | discount | dépôt de garantie
          - The project went $5,000 over _____. | budget | money | finance | wealth | budget
          - The bus _____ is two dollars each way. | fare | wage | fine | salary | prix du trajet
          - Ask the plumber for a written _____ before work begins. | estimate | esteem | devise | expense | devis
          - Annual _____ from ticket sales reached $2 million. | revenue | review | receipt | reward | recettes
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 2
  - id: p5-hiring-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We have a _____ for a night receptionist. | vacancy | vacation | vocation | vacuum | poste vacant
          - Shortlisted candidates will be invited to an _____. | interview | entertainment | overview | intersection | entretien
          - The job offers excellent _____, including dental insurance. | benefits | profits | earners | interests | avantages sociaux
          - Ms. Hale is on parental _____ until May. | leave | leaving | permit | exit | congé
          - Nurses on the night _____ start at ten. | shift | turn | switch | move | poste, équipe
          - Your former employer gave you a glowing _____. | reference | preference | referee | conference | recommandation
          - Fluency in Spanish is a _____ for this job. | requirement | retirement | requisition | replacement | condition requise
          - After six years as a clerk, he earned a _____ to manager. | promotion | raise | bonus | progress | promotion
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 2
  - id: p5-logistics-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Unsold goods are stored in our _____. | warehouse | workforce | wholesale | warranty | entrepôt
          - 'The blue model is currently out of _____. | stock | stack | shelf | reserve | out of stock : épuisé'
          - A _____ of tiles is due to arrive on Monday. | shipment | shipyard | shipper | shipwreck | livraison
          - A _____ of steel has slowed production. | shortage | shortcut | shortness | shortlist | pénurie
          - The plant is running at full _____. | capacity | ability | quantity | aptitude | capacité
          - The motor is covered by a two-year _____. | warranty | warning | wrapping | warden | garantie
          - We switched to a cheaper _____ of flour. | supplier | furniture | consumer | applicant | fournisseur
          - Routine _____ keeps the machines running well. | maintenance | sustenance | attendance | tenancy | entretien
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 2
  - id: p5-travel-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Your _____ lists every flight and hotel on the trip. | itinerary | journey | luggage | passport | programme de voyage
          - Would you like a window or an _____ seat? | aisle | alley | avenue | island | couloir
          - We have a three-hour _____ in Doha between flights. | layover | takeover | turnover | leftover | escale
          - The price includes meals and _____ in a double room. | accommodation | commodity | habit | convenience | hébergement
          - Please be at the gate thirty minutes before _____. | departure | department | departed | deposit | départ
          - A free _____ runs between the hotel and the airport. | shuttle | shutter | runway | terminal | navette
          - Take all your _____ when you leave the train. | belongings | properties | ownerships | appliances | effets personnels
          - Lisbon is our most popular vacation _____. | destination | destiny | direction | designation | destination
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 1
  - id: p5-event-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The town hall is the _____ for this year's gala. | venue | revenue | arrival | coming | lieu d’un événement
          - Light _____ will be served during the break. | refreshments | refreshers | recipes | appetites | collations
          - _____ at the fair rose to 8,000 visitors. | Attendance | Assistance | Attention | Attendant | fréquentation
          - Visit our _____ in Hall B to try the product. | booth | boot | badge | ballot | stand
          - The _____ for registration is May 5. | deadline | delay | headline | duration | date limite
          - The _____ applauded at the end of the speech. | audience | audition | audit | auditorium | public
          - _____ to the museum is free on Sundays. | Admission | Permission | Submission | Emission | entrée
          - The actors have one last _____ before opening night. | rehearsal | reversal | receipt | renewal | répétition
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 2
  - id: p5-property-nouns
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We signed a three-year _____ on the office. | lease | location | leash | loaner | bail
          - Each _____ pays rent on the first of the month. | tenant | landlord | locator | lender | locataire
          - The hotel is closed for a complete _____ of its rooms. | renovation | innovation | reservation | relocation | rénovation
          - The rent includes _____ such as water and electricity. | utilities | utensils | usages | uses | charges
          - Smoking is not allowed anywhere on the _____. | premises | promises | locals | premiums | locaux
          - You need a building _____ to add a floor. | permit | admission | allowance | excuse | permis
          - The kitchen has new _____, including a dishwasher. | appliances | applications | applicants | apparel | appareils ménagers
          - They took out a 25-year _____ to buy the house. | mortgage | hypothesis | mortar | heritage | prêt immobilier
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: Le contexte appelle **{{item.correct}}**, « {{item.note}} ». « {{item.distractor1}} » ne correspond pas à la situation décrite.
        difficulty: 2
  - id: p5-management-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Ms. Ortiz will _____ the work of twelve technicians. | oversee | overhear | overtake | overdo | superviser
          - The new policy will be _____ next month. | implemented | implicated | implied | implored | mettre en œuvre
          - The board has _____ Mr. Kwan as treasurer. | appointed | pointed | attained | applied | nommer
          - Good managers _____ tasks to their teams. | delegate | deduct | decline | deliberate | déléguer
          - The council _____ $40,000 to road repairs. | allocated | located | alleged | allied | allouer
          - We must _____ this problem before it gets worse. | address | direct | speak | respond | traiter
          - Both parties finally _____ an agreement. | reached | arrived | touched | attended | parvenir à
          - Sales _____ our expectations by ten percent. | exceeded | excelled | acceded | proceeded | dépasser
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} » et convient au complément. « {{item.distractor1}} » donnerait un contresens ou une association impossible.'
        difficulty: 2
  - id: p5-customer-service-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We will _____ you for your travel costs. | reimburse | return | restore | recover | rembourser
          - The bank will _____ the fee for students, so they pay nothing. | waive | wave | charge | double | renoncer à facturer
          - Remember to _____ your membership before it expires. | renew | renovate | revise | remake | renouveler
          - I _____ you that the error will not happen again. | assure | ensure | insure | secure | assurer à quelqu’un
          - Please _____ us of any change of address. | notify | notice | announce | report | informer
          - The dining room can _____ eighty guests. | accommodate | accomplish | accumulate | account | accueillir
          - I am calling to _____ about your rates. | inquire | require | acquire | request | se renseigner
          - You can _____ your points for gifts. | redeem | deem | reduce | regain | échanger des points
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} » et convient au complément. « {{item.distractor1}} » donnerait un contresens ou une association impossible.'
        difficulty: 2
  - id: p5-marketing-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The brand will _____ a new perfume in May. | launch | lance | throw | lunch | lancer
          - The ads are meant to _____ younger buyers. | target | aim | intend | appeal | cibler
          - Discounts should _____ sales in January. | boost | boast | rise | soar | stimuler
          - The design will _____ to families. | appeal | attract | please | interest | plaire à
          - A tennis star has agreed to _____ our shoes in commercials. | endorse | endure | enroll | enforce | recommander publiquement
          - The next issue will _____ an interview with our founder. | feature | figure | consist | appear | présenter
          - Small shops struggle to _____ with big chains on price. | compete | concur | oppose | contest | rivaliser
          - We _____ in handmade furniture. | specialize | specify | focus | dedicate | se spécialiser
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} » et convient au complément. « {{item.distractor1}} » donnerait un contresens ou une association impossible.'
        difficulty: 2
  - id: p5-workplace-adjectives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Only full-time staff are _____ for the bonus. | eligible | legible | capable | possible | qui a droit à
          - The training is _____, so nobody may skip it. | mandatory | optional | voluntary | occasional | obligatoire
          - Salary data is _____ and must not be shared. | confidential | confident | confiding | confirmed | confidentiel
          - The dates are _____ and may still change. | tentative | tempting | definitive | attentive | provisoire
          - Dr. Sen is not _____ until three, as she is in surgery. | available | disposable | vacant | spare | disponible
          - Your payment is two weeks _____. | overdue | overdone | overtime | overall | en retard
          - Applicants need _____ experience in sales. | previous | precedent | ancient | preceded | antérieur
          - Details of the _____ merger will be released next week. | upcoming | upright | uphill | upstairs | à venir
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » ne convient pas au sens de la phrase.'
        difficulty: 2
  - id: p5-product-adjectives
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - These boots are so _____ that they last ten years. | durable | lengthy | fragile | brief | résistant
          - The lamp was _____, so we sent it back for repair. | defective | effective | defensive | deceased | défectueux
          - Guests enjoy a _____ breakfast at no extra cost. | complimentary | complicated | complacent | compliant | offert
          - The charger is _____ with all our phones. | compatible | comparable | capable | suitable | compatible
          - Keep _____ goods such as milk in the refrigerator. | perishable | permanent | portable | punctual | périssable
          - The coupon is _____ until June 30. | valid | valued | worth | worthy | valable
          - The sensor is highly _____ to light. | sensitive | sensible | sensational | sentimental | sensible
          - This _____ guide covers every feature in detail. | comprehensive | comprehending | compulsive | apprehensive | complet
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » ne convient pas au sens de la phrase.'
        difficulty: 2
  - id: p5-meaning-adverbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The line is _____ busy; please call back later. | currently | formerly | eventually | lately | actuellement
          - After months of talks, the two sides _____ agreed. | eventually | currently | usually | shortly | finalement
          - The trip takes _____ two hours, give or take ten minutes. | approximately | exactly | approvingly | closely | environ
          - The doctor will be with you _____. | shortly | recently | lately | formerly | bientôt
          - Ms. Ruiz comes _____ recommended. | highly | high | tall | largely | vivement
          - The print is so small that I can _____ read it. | hardly | hard | nearly | easily | à peine
          - The hotel, _____ a bank, opened last year. | formerly | formally | firmly | forwardly | autrefois
          - The two teams work _____ together. | closely | nearly | narrowly | shortly | étroitement
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » n’a pas le sens que la phrase demande.'
        difficulty: 3
  - id: p5-adjective-noun-collocations
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Expect _____ traffic near the stadium. | heavy | strong | large | hard | heavy traffic (circulation dense)
          - We offer a _____ range of colors. | wide | long | tall | thick | a wide range (un large choix)
          - We are on a _____ schedule, so please be brief. | tight | narrow | thin | squeezing | a tight schedule (un planning serré)
          - Thank you for coming at such _____ notice. | short | small | low | few | at short notice (au pied levé)
          - Electric bikes are in _____ demand. | high | tall | thick | long | in high demand (très demandé)
          - Safety is our _____ priority. | top | peak | summit | upper | top priority (priorité absolue)
          - The figure is only a _____ estimate. | rough | rude | harsh | tough | a rough estimate (une estimation grossière)
          - Ms. Oka takes a _____ interest in design. | keen | heavy | tall | spicy | a keen interest (un vif intérêt)
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: L’association usuelle est **{{item.note}}**. « {{item.distractor1}} » ne s’emploie pas ainsi avec ce nom.
        difficulty: 3
  - id: p5-legal-vocabulary
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Either party may _____ the contract with a month's notice. | terminate | exterminate | expire | resign | résilier
          - Read the _____ and conditions carefully. | terms | words | means | phrases | conditions
          - The carrier is not _____ for damage caused by poor packing. | liable | likely | reliable | able | responsable
          - Late delivery is a _____ of contract. | breach | break | crack | gap | violation
          - 'The new law takes _____ on July 1. | effect | affect | power | result | effet (take effect : entrer en vigueur)'
          - We will not _____ your data to anyone. | disclose | enclose | discover | dispose | divulguer
          - Once signed, the agreement is legally _____. | binding | bending | tying | bonding | contraignant
          - Photos may not be used without written _____. | consent | content | concern | consensus | accord
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » ne convient pas à ce contexte contractuel.'
        difficulty: 3
  - id: p5-trend-vocabulary
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Sales _____ from 500 units to just 200. | dropped | climbed | raised | soared | chuter
          - Orders _____, going from 100 to 200. | doubled | halved | tripled | stalled | doubler
          - Prices _____ constantly, rising one day and falling the next. | fluctuate | stabilize | freeze | settle | fluctuer
          - Demand _____ in July, when it hits its highest level. | peaks | dips | peeks | slumps | culminer
          - Rents have remained _____, with no change since May. | steady | volatile | steadily | rising | stable
          - Exports _____ for half of our revenue. | account | amount | represent | make | représenter (account for)
          - After a bad year, profits have _____ to their former high. | recovered | declined | repaired | retrieved | se redresser
          - Economists _____ that growth will slow next year. | predict | prevent | preview | precede | prévoir
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » contredit la phrase ou ne s’y construit pas.'
        difficulty: 2
  - id: p5-office-verbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Please _____ your résumé to the e-mail. | attach | join | tie | stick | joindre
          - Could you _____ this message to the rest of the team? | forward | advance | follow | inform | transférer
          - We had to _____ the meeting from Monday to Thursday. | reschedule | remind | rehearse | resume | déplacer
          - Please _____ the brochure for spelling errors. | proofread | prove | overlook | pronounce | relire
          - Use this machine to _____ confidential papers into tiny strips. | shred | staple | shrink | share | déchiqueter
          - Reports must be _____ to the director by noon. | submitted | subjected | subscribed | substituted | remettre
          - Work will _____ after a short break. | resume | summarize | assume | presume | reprendre
          - To reach an operator, _____ zero. | dial | compose | number | spell | composer un numéro
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: '**{{item.correct}}** signifie « {{item.note}} ». « {{item.distractor1}} » ne convient pas à cette action.'
        difficulty: 1
  - id: p5-linking-adverbs
    variantCount: 8
    parameters:
      item:
        columns: [sentence, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The plan is costly; _____, the board approved it. | nevertheless | for example | likewise | otherwise | malgré cela
          - The road is flooded; _____, deliveries are suspended. | therefore | however | otherwise | instead | par conséquent
          - Book early; _____, you may not get a seat. | otherwise | therefore | moreover | similarly | sinon
          - We did not fly; _____, we took the train. | instead | moreover | likewise | for example | à la place
          - The room is bright; _____, it is very quiet. | moreover | otherwise | therefore | instead | de plus
          - Some fees have risen; _____, parking now costs $2 more. | for example | however | otherwise | instead | par exemple
          - The elevator is being repaired; _____, please use the stairs. | in the meantime | on the contrary | for instance | likewise | en attendant
          - First we will tour the plant; _____, we will have lunch. | afterward | previously | however | for instance | ensuite
    questions:
      - stem: '{{item.sentence}}'
        correct: '{{item.correct}}'
        distractors:
          - '{{item.distractor1}}'
          - '{{item.distractor2}}'
          - '{{item.distractor3}}'
        explanation: 'Le lien entre les deux idées est « {{item.note}} » : **{{item.correct}}**. « {{item.distractor1}} » exprime un autre rapport logique.'
        difficulty: 2
