exam: TOEIC
part: '6'
templates:
  - id: p6-delayed-order
    variantCount: 20
    parameters:
      cause:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Production has slowed (1) _____ a shortage of wood. | due to | because | since | although | en raison de
          - Production has slowed (1) _____ a machine broke down. | because | because of | due to | despite | parce que
          - (1) _____ our best efforts, the workshop is behind schedule. | Despite | Although | Even though | However | malgré
          - (1) _____ the desk is ready, its handles have not arrived. | Although | Despite | In spite of | However | bien que
      gift:
        columns: [said, option, link]
        rows:
          - A matching lamp will be added to your order. (2) _____ | It comes with an energy-saving bulb. | lamp
          - We are sending you a $40 voucher. (2) _____ | It can be spent in any of our stores. | voucher
          - Our drivers will assemble the desk for free. (2) _____ | They will bring all the necessary tools. | assemble
          - We have extended your warranty by two years. (2) _____ | It will now last five years in total. | warranty
      choice:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - If you prefer to cancel, we (3) _____ your payment. | will refund | would have refunded | refunded | had refunded | Une condition réelle au présent appelle will
          - (3) _____ you wish to cancel, there will be no charge. | Should | Would | Had | Were | L’inversion avec should remplace if
          - If that date (3) _____ inconvenient, you may pick another. | is | would be | had been | being | Une condition réelle se met au présent après if
          - You may (3) _____ keep the order or cancel it. | either | neither | both | whether | Or fait la paire avec either
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Thank you for your (4) _____. | loyalty | loyal | loyally | most loyal | un nom après le possessif
          - Please accept our (4) _____ apologies. | sincere | sincerely | sincerity | more sincerely | un adjectif devant le nom
          - We (4) _____ value your business. | truly | true | truth | truthful | un adverbe devant le verbe
          - We will (4) _____ our service in the future. | improve | improvement | improving | improved | une base verbale après will
    passage: |
      Dear Mr. Castellano,

      Thank you for ordering a walnut desk from Thornby Furniture. Unfortunately, we will not be able to deliver it on the date that we promised. {{cause.said}} We now expect your desk to reach you on April 18.

      We would like to make up for the wait. {{gift.said}}

      {{choice.said}} Simply reply to this e-mail or call our customer service line, which is open from Monday to Saturday. We know that you have many stores to choose from, and we are sorry to have let you down on this occasion. {{closing.said}}

      Priya Raman, Customer Care
    questions:
      - stem: Blank (1)
        correct: '{{cause.correct}}'
        distractors:
          - '{{cause.distractor1}}'
          - '{{cause.distractor2}}'
          - '{{cause.distractor3}}'
        explanation: Une conjonction introduit un sujet et un verbe, une préposition un nom. Il faut **{{cause.correct}}** (« {{cause.note}} »), et non « {{cause.distractor1}} ».
      - stem: Blank (2)
        correct: '{{gift.option}}'
        distractorsFrom: gift.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{gift.option}} » prolonge **« {{gift.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{choice.correct}}'
        distractors:
          - '{{choice.distractor1}}'
          - '{{choice.distractor2}}'
          - '{{choice.distractor3}}'
        explanation: '{{choice.note}} : il faut **{{choice.correct}}**, et non « {{choice.distractor1}} ».'
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: 'Il faut ici {{closing.note}} : **{{closing.correct}}**. « {{closing.distractor1}} » n’a pas la bonne nature.'
  - id: p6-gym-renewal
    variantCount: 20
    parameters:
      expiry:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Your membership will (1) _____ on May 31. | expire | inspire | exhaust | perish | prendre fin
          - Your membership is (1) _____ until May 31. | valid | worth | valued | capable | valable
          - This is a (1) _____ that your membership ends on May 31. | reminder | remainder | souvenir | memory | rappel
          - Our records (1) _____ that your membership ends on May 31. | indicate | tell | inform | notify | indiquer
      addition:
        columns: [said, option, link]
        rows:
          - We are building a 25-meter pool. (2) _____ | Swimmers will be able to use it from July. | pool
          - We have hired a nutrition expert. (2) _____ | She can help you plan healthier meals. | nutrition expert
          - We will soon open an hour earlier. (2) _____ | The new 5 A.M. start should suit commuters. | an hour earlier
          - We have doubled the size of our parking lot. (2) _____ | Finding a space for your car is now easy. | parking lot
      method:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You can do it by (3) _____ our Web site. | visiting | visit | visited | to visit | by + -ing
          - Our application allows you (3) _____ in one step. | to pay | pay | paying | paid | allow + personne + to
          - Just (3) _____ by the front desk on your next visit. | stop | stopping | to stop | stops | impératif = base verbale
          - You only need to have your details (3) _____ at the desk. | checked | check | to check | checks | have + chose + participe passé
      referral:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - And if friends join, (4) _____ first month is free. | their | theirs | them | they | un déterminant possessif
          - And if you have friends nearby, bring (4) _____ along! | them | they | their | theirs | un pronom complément
          - If you lose it, we will give you (4) _____. | another | other | each other | one another | un pronom signifiant « un autre »
          - Come in and see the changes for (4) _____! | yourself | your | yours | itself | le réfléchi de you
    passage: |
      Dear Ms. Novak,

      It is almost a year since you joined Riverbend Fitness, and we hope that you have enjoyed training with us. {{expiry.said}} If you renew before then, you will keep your current monthly rate for another twelve months, even though prices for new members are going up.

      There has never been a better time to stay. {{addition.said}}

      Renewing takes only a few minutes. {{method.said}} Your existing card will continue to work, so there is no need to have a new photograph taken. {{referral.said}}

      Best wishes,
      Owen Tarrant, Membership Manager
    questions:
      - stem: Blank (1)
        correct: '{{expiry.correct}}'
        distractors:
          - '{{expiry.distractor1}}'
          - '{{expiry.distractor2}}'
          - '{{expiry.distractor3}}'
        explanation: '**{{expiry.correct}}** signifie « {{expiry.note}} ». « {{expiry.distractor1}} » ne convient pas à cette phrase.'
      - stem: Blank (2)
        correct: '{{addition.option}}'
        distractorsFrom: addition.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{addition.option}} » prolonge **« {{addition.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{method.correct}}'
        distractors:
          - '{{method.distractor1}}'
          - '{{method.distractor2}}'
          - '{{method.distractor3}}'
        explanation: 'Retiens la construction **{{method.note}}** : il faut **{{method.correct}}**, et non « {{method.distractor1}} ».'
      - stem: Blank (4)
        correct: '{{referral.correct}}'
        distractors:
          - '{{referral.distractor1}}'
          - '{{referral.distractor2}}'
          - '{{referral.distractor3}}'
        explanation: 'Il faut ici {{referral.note}} : **{{referral.correct}}**. « {{referral.distractor1}} » ne convient pas à cette place.'
  - id: p6-hotel-welcome
    variantCount: 20
    parameters:
      history:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Our hotel (1) _____ in 1908. | was built | built | has built | is building | Le sujet subit une action datée, d’où le prétérit passif
          - Our hotel (1) _____ travelers since 1908. | has welcomed | welcomes | is welcoming | will welcome | Since appelle le present perfect
          - Our hotel (1) _____ a flour mill until 1960. | was | has been | is | will be | La période est terminée, d’où le prétérit
          - (1) _____ in 1908, our hotel began as a small inn. | Founded | Founding | Founds | To found | L’hôtel a été fondé, d’où le participe passé
      breakfast:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - It is available (2) _____ seven and ten. | between | among | from | during | fait la paire avec and
          - It is available (2) _____ seven to ten. | from | between | since | during | fait la paire avec to
          - It includes fresh waffles (2) _____ Sundays. | on | in | at | to | précède un jour de la semaine
          - It is included (2) _____ the price of your stay. | in | on | at | to | complète included
      service:
        columns: [said, option, link]
        rows:
          - Bicycles can be borrowed at no charge. (3) _____ | Helmets and locks are supplied with them. | Bicycles
          - A shuttle runs to the airport every hour. (3) _____ | The ride to the terminal takes twenty minutes. | shuttle
          - Shirts can be washed overnight. (3) _____ | They will be returned ironed by morning. | Shirts
          - Our concierge can book theater tickets. (3) _____ | She often finds seats for sold-out shows. | theater tickets
      checkout:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - A later time can be arranged on (4) _____. | request | question | inquire | claim | demande (on request)
          - We can (4) _____ your luggage until your departure. | store | stroll | restore | shop | garder
          - Later departures are subject to an extra (4) _____. | fee | fare | wage | income | frais
          - Please (4) _____ your key card to the front desk. | return | retire | reverse | refund | rendre
    passage: |
      **Welcome to the Larkspur Hotel**

      We are delighted that you have chosen to stay with us. {{history.said}} Today it has eighty rooms, each decorated with work by a local artist.

      Breakfast is served in the Garden Room on the ground floor. {{breakfast.said}} If you would rather eat in your room, hang the order card on your door before midnight.

      We offer one service that many guests overlook. {{service.said}}

      Checkout is at eleven o'clock. {{checkout.said}} Should you need anything at all during your stay, dial zero to speak with a member of our reception team.
    questions:
      - stem: Blank (1)
        correct: '{{history.correct}}'
        distractors:
          - '{{history.distractor1}}'
          - '{{history.distractor2}}'
          - '{{history.distractor3}}'
        explanation: '{{history.note}} : il faut **{{history.correct}}**, et non « {{history.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{breakfast.correct}}'
        distractors:
          - '{{breakfast.distractor1}}'
          - '{{breakfast.distractor2}}'
          - '{{breakfast.distractor3}}'
        explanation: '**{{breakfast.correct}}** {{breakfast.note}}. « {{breakfast.distractor1}} » n’a pas cet emploi.'
      - stem: Blank (3)
        correct: '{{service.option}}'
        distractorsFrom: service.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{service.option}} » prolonge **« {{service.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (4)
        correct: '{{checkout.correct}}'
        distractors:
          - '{{checkout.distractor1}}'
          - '{{checkout.distractor2}}'
          - '{{checkout.distractor3}}'
        explanation: '**{{checkout.correct}}** signifie « {{checkout.note}} ». « {{checkout.distractor1}} » ne convient pas à cette phrase.'
  - id: p6-product-recall
    variantCount: 20
    parameters:
      discovery:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We (1) _____ discovered a fault in this kettle. | recently | recent | recency | more recent | un adverbe devant le verbe
          - A routine (1) _____ revealed a fault in this kettle. | inspection | inspect | inspected | inspects | un nom sujet
          - We have found that some of these kettles are (1) _____. | defective | defectively | defect | defecting | un adjectif attribut
          - Our tests have (1) _____ a fault in this kettle. | identified | identify | identification | identifiably | un participe passé après have
      fault:
        columns: [said, option, link]
        rows:
          - The handle is held on by two screws. (2) _____ | These can work loose over time. | two screws
          - The lid does not always close fully. (2) _____ | Steam can escape through the resulting gap. | lid
          - The automatic switch sometimes sticks. (2) _____ | While stuck, it cannot turn the kettle off. | switch
          - The power cord is too thin. (2) _____ | A thicker one is needed to carry the current safely. | power cord
      serial:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Only units (3) _____ in March are being recalled. | made | making | were made | make | Le nom subit l’action et la phrase a déjà un verbe
          - Only units (3) _____ the code B7 are being recalled. | bearing | borne | bear | are bearing | Le nom fait l’action et la phrase a déjà un verbe
          - The recall covers units (3) _____ codes begin with B7. | whose | which | that | who | Il faut un relatif de possession
          - The recall covers units (3) _____ were made in March. | that | what | whose | who | Il faut un relatif sujet qui reprend une chose
      remedy:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You will receive a full (4) _____. | refund | fund | debt | fare | remboursement
          - The store will (4) _____ it with a newer model. | replace | displace | reply | reserve | remplacer
          - You may (4) _____ it for any other model. | exchange | charge | purchase | convert | échanger
          - A new kettle will be provided free of (4) _____. | charge | price | money | pay | frais (free of charge)
    passage: |
      **Important notice for owners of the Brisa 200 kettle**

      At Halden Appliances, we test our products continually, even after they go on sale. {{discovery.said}} No injuries have been reported, but we are recalling the model as a precaution.

      {{fault.said}}

      To find out whether your kettle is affected, look at the label on its base. {{serial.said}} If yours is one of them, stop using it and take it back to the store where you bought it. You do not need to show a receipt. {{remedy.said}} We apologize for the trouble and thank you for your understanding.
    questions:
      - stem: Blank (1)
        correct: '{{discovery.correct}}'
        distractors:
          - '{{discovery.distractor1}}'
          - '{{discovery.distractor2}}'
          - '{{discovery.distractor3}}'
        explanation: 'Il faut ici {{discovery.note}} : **{{discovery.correct}}**. « {{discovery.distractor1}} » n’a pas la bonne nature.'
      - stem: Blank (2)
        correct: '{{fault.option}}'
        distractorsFrom: fault.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{fault.option}} » prolonge **« {{fault.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{serial.correct}}'
        distractors:
          - '{{serial.distractor1}}'
          - '{{serial.distractor2}}'
          - '{{serial.distractor3}}'
        explanation: '{{serial.note}} : il faut **{{serial.correct}}**, et non « {{serial.distractor1}} ».'
      - stem: Blank (4)
        correct: '{{remedy.correct}}'
        distractors:
          - '{{remedy.distractor1}}'
          - '{{remedy.distractor2}}'
          - '{{remedy.distractor3}}'
        explanation: '**{{remedy.correct}}** signifie « {{remedy.note}} ». « {{remedy.distractor1}} » ne convient pas à cette phrase.'
  - id: p6-bank-branch
    variantCount: 20
    parameters:
      duration:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The work will take (1) _____ six weeks. | approximately | approvingly | closely | lately | environ
          - The closure is only (1) _____ and should end in March. | temporary | permanent | punctual | timely | provisoire
          - The project is expected to (1) _____ six weeks. | last | pass | spend | delay | durer
          - We will (1) _____ normal service in March. | resume | summarize | presume | consume | reprendre
      change:
        columns: [said, option, link]
        rows:
          - We are adding three private meeting rooms. (2) _____ | In them, you can talk without being overheard. | private meeting rooms
          - The front steps will be replaced by a ramp. (2) _____ | Its gentle slope will suit wheelchair users. | ramp
          - A second cash machine will be installed. (2) _____ | Having two should shorten the wait for withdrawals. | second cash machine
          - There will be a play corner for children. (2) _____ | It will be stocked with toys and picture books. | play corner
      alternative:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - (3) _____, you will still see the same familiar faces. | As a result | Otherwise | On the contrary | For instance | par conséquent
          - Please note, (3) _____, that it has no customer parking. | however | for example | likewise | otherwise | cependant
          - If you cannot get there, you can bank online (3) _____. | instead | although | moreover | whereas | à la place
          - They will (3) _____ be reachable by phone, as usual. | also | else | as well as | either | aussi
      closing:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - If you have (4) _____ questions, please call us. | any | much | every | a little | un déterminant compatible avec le pluriel
          - (4) _____ of our advisers can answer your questions. | Each | Every | Much | Other | un pronom, qui peut précéder of
          - For (4) _____ information, please visit our Web site. | further | many | several | another | un mot compatible avec un indénombrable
          - We will write again in a (4) _____ weeks. | few | little | several | some | le quantifieur qui suit a devant un pluriel
    passage: |
      Dear Customer,

      We are writing to tell you that our Mill Road branch will close for renovation on January 8. {{duration.said}} When we reopen, you will find a brighter and more comfortable place to do your banking.

      One change responds directly to your comments. {{change.said}}

      During the work, our staff will be based at the Queen Street branch, less than a mile away. {{alternative.said}} Your account number and bank cards will not be affected in any way, and you do not need to take any action. {{closing.said}}

      Yours faithfully,
      Marcus Oyelaran, Branch Manager, Fenwold Bank
    questions:
      - stem: Blank (1)
        correct: '{{duration.correct}}'
        distractors:
          - '{{duration.distractor1}}'
          - '{{duration.distractor2}}'
          - '{{duration.distractor3}}'
        explanation: '**{{duration.correct}}** signifie « {{duration.note}} ». « {{duration.distractor1}} » ne convient pas à cette phrase.'
      - stem: Blank (2)
        correct: '{{change.option}}'
        distractorsFrom: change.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{change.option}} » prolonge **« {{change.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{alternative.correct}}'
        distractors:
          - '{{alternative.distractor1}}'
          - '{{alternative.distractor2}}'
          - '{{alternative.distractor3}}'
        explanation: 'Le lien avec la phrase précédente est « {{alternative.note}} » : **{{alternative.correct}}**. « {{alternative.distractor1}} » exprime un autre rapport logique.'
      - stem: Blank (4)
        correct: '{{closing.correct}}'
        distractors:
          - '{{closing.distractor1}}'
          - '{{closing.distractor2}}'
          - '{{closing.distractor3}}'
        explanation: 'Il faut ici {{closing.note}} : **{{closing.correct}}**. « {{closing.distractor1}} » ne convient pas à cette place.'
  - id: p6-catering-advertisement
    variantCount: 20
    parameters:
      reputation:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Readers of City Plate voted us the (1) _____ caterer of all. | best | better | well | good | Of all appelle un superlatif
          - No other caterer has won (1) _____ awards than we have. | more | most | many | much | Than appelle un comparatif
          - Our dishes are as (1) _____ as they are beautiful. | tasty | tastier | tastiest | tastily | Après are, as… as encadre un adjectif simple
          - Our food is (1) _____ good that most clients book again. | so | such | too | very | La conséquence en that est annoncée par so + adjectif
      difference:
        columns: [said, option, link]
        rows:
          - We grow our vegetables on our own farm. (2) _____ | They are picked on the day of your event. | vegetables
          - Our head chef trained in Osaka. (2) _____ | She brings the flavors of that city to every menu. | Osaka
          - We donate all leftover food. (2) _____ | It goes to a local shelter the same night. | leftover food
          - We offer a free tasting before you book. (2) _____ | You can sample up to six dishes during it. | tasting
      staff:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - The leader of our servers (3) _____ every event in person. | supervises | supervise | supervising | to supervise | leader
          - The price of all our menus (3) _____ table service. | includes | include | including | inclusion | price
          - Tables and linen (3) _____ supplied as well. | are | is | being | be | tables and linen
          - Each of our packages (3) _____ with servers and tableware. | comes | come | coming | to come | each
      booking:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We suggest booking well in (4) _____. | advance | ahead | early | front | in advance (à l’avance)
          - Reserve as soon as (4) _____. | possible | probable | capable | likely | as soon as possible (dès que possible)
          - We cannot always help at short (4) _____. | notice | news | warn | advice | at short notice (au pied levé)
          - A small deposit will (4) _____ your date. | secure | assist | rescue | defend | secure a date (bloquer une date)
    passage: |
      **Let Saffron Table cater your next event**

      Planning a company lunch, a product launch, or a wedding? Saffron Table has been feeding the city's guests for fifteen years. {{reputation.said}} Whether you are expecting ten people or five hundred, we will design a menu to suit your taste and your budget.

      Here is one thing that sets us apart. {{difference.said}}

      Our service does not stop at the food. {{staff.said}} All you have to do is enjoy the occasion.

      Dates in spring and summer fill up quickly. {{booking.said}} Call 555-0142 today to speak with one of our planners.
    questions:
      - stem: Blank (1)
        correct: '{{reputation.correct}}'
        distractors:
          - '{{reputation.distractor1}}'
          - '{{reputation.distractor2}}'
          - '{{reputation.distractor3}}'
        explanation: '{{reputation.note}} : il faut **{{reputation.correct}}**, et non « {{reputation.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{difference.option}}'
        distractorsFrom: difference.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{difference.option}} » prolonge **« {{difference.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{staff.correct}}'
        distractors:
          - '{{staff.distractor1}}'
          - '{{staff.distractor2}}'
          - '{{staff.distractor3}}'
        explanation: 'Le verbe s’accorde avec « {{staff.note}} » : **{{staff.correct}}**. « {{staff.distractor1}} » ne respecte pas cet accord.'
      - stem: Blank (4)
        correct: '{{booking.correct}}'
        distractors:
          - '{{booking.distractor1}}'
          - '{{booking.distractor2}}'
          - '{{booking.distractor3}}'
        explanation: L’expression est **{{booking.note}}**. « {{booking.distractor1}} » ne s’y emploie pas.
  - id: p6-magazine-subscription
    variantCount: 20
    parameters:
      delivery:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - Your first copy (1) _____ next Monday. | will be mailed | has mailed | mailed | mailing | Le sujet subira l’action, d’où le futur passif
          - We (1) _____ your first copy yesterday. | sent | have sent | send | will send | Yesterday impose le prétérit
          - Your first copy should (1) _____ within ten days. | arrive | to arrive | arrives | arriving | Un modal est suivi de la base verbale
          - We will ship your first copy once your payment (1) _____. | clears | will clear | cleared | clearing | Après once, le présent exprime l’avenir
      extra:
        columns: [said, option, link]
        rows:
          - You can search our online archive. (2) _____ | It holds every issue printed since 1985. | archive
          - You get free entry to our annual exhibition. (2) _____ | This year it takes place in Chicago. | annual exhibition
          - You can listen to our weekly podcast. (2) _____ | Each episode features a different guest. | podcast
          - You may send one portfolio to our editors. (2) _____ | They will return it with detailed comments. | portfolio
      contribution:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - We invite you (3) _____ us your travel stories. | to send | sending | send | sent | invite + personne + to
          - Please consider (3) _____ your own tips. | sharing | to share | share | shared | consider + -ing
          - Why not (3) _____ us a few letters? | write | to write | writing | written | why not + base verbale
          - We are especially interested in (3) _____ your travel stories. | reading | read | to read | reads | préposition + -ing
      account:
        columns: [said, correct, distractor1, distractor2, distractor3, note]
        rows:
          - You can (4) _____ your address on our Web site. | update | upgrade | uphold | upset | mettre à jour
          - Simply (4) _____ us of the change by e-mail. | notify | notice | announce | report | informer
          - Copies lost in this way cannot be (4) _____. | replaced | replied | retired | remained | remplacé
          - Please (4) _____ your subscriber number in your message. | include | consist | contain | involve | inclure
    passage: |
      Dear Mr. Halloran,

      Thank you for subscribing to Field and Studio, the monthly magazine for professional photographers. {{delivery.said}} After that, you can expect a new issue during the first week of every month.

      Your subscription includes more than the printed magazine. {{extra.said}}

      We always like to hear from our readers. {{contribution.said}} The best ones appear on our back page, and their authors receive a small prize.

      If you move, please tell us at least three weeks ahead so that no issues go astray. {{account.said}} We hope you enjoy your reading.

      Camille Aubert, Subscriptions Department
    questions:
      - stem: Blank (1)
        correct: '{{delivery.correct}}'
        distractors:
          - '{{delivery.distractor1}}'
          - '{{delivery.distractor2}}'
          - '{{delivery.distractor3}}'
        explanation: '{{delivery.note}} : il faut **{{delivery.correct}}**, et non « {{delivery.distractor1}} ».'
      - stem: Blank (2)
        correct: '{{extra.option}}'
        distractorsFrom: extra.option
        explanation: 'La phrase insérée doit s’enchaîner avec sa voisine : « {{extra.option}} » prolonge **« {{extra.link}} »**. « {{distractors[0]}} » renvoie à un élément absent de ce passage.'
        difficulty: 3
      - stem: Blank (3)
        correct: '{{contribution.correct}}'
        distractors:
          - '{{contribution.distractor1}}'
          - '{{contribution.distractor2}}'
          - '{{contribution.distractor3}}'
        explanation: 'Retiens la construction **{{contribution.note}}** : il faut **{{contribution.correct}}**, et non « {{contribution.distractor1}} ».'
      - stem: Blank (4)
        correct: '{{account.correct}}'
        distractors:
          - '{{account.distractor1}}'
          - '{{account.distractor2}}'
          - '{{account.distractor3}}'
        explanation: '**{{account.correct}}** signifie « {{account.note}} ». « {{account.distractor1}} » ne convient pas à cette phrase.'
