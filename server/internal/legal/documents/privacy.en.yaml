title: Privacy policy
sections:
  - heading: Who is responsible
    paragraphs:
      - $NAME, $ADDRESS, is the controller of your personal data. For any question or request, write to $EMAIL.
  - heading: What we collect
    paragraphs:
      - "Your account: e-mail address, name, studies, city, target exam, language and the public keys of your passkeys. For a recruiter, also the company name and its SIRET."
      - "Your activity: answers, scores, card reviews, bookmarks, saved searches and active days."
      - "What you write or upload: CVs, photos, applications, ads, messages, forum posts, votes, reports and blocks."
      - "Your subscription: its identifier in the store and its dates. We never see your payment details. We also record your IP address when you request or mistype a code."
  - heading: Why
    paragraphs:
      - We use this data to provide the service that you signed up for (performance of a contract), and to moderate content and prevent abuse (our legitimate interest and legal obligations).
      - We do not sell your data or track you in other apps. The only ads are our own promotions of Premium.
  - heading: Who sees it
    paragraphs:
      - Other users see your name with your forum posts and messages. A recruiter sees the application and the CV that you send to their offer. Our editors see reported content, ads awaiting review, and the posts and messages in which an automatic check finds a blocked term.
      - Our hosting and e-mail providers process data on our behalf. When you subscribe, Apple or Google receives the identifier of your account, and handles the payment under its own policy.
  - heading: How long we keep it
    paragraphs:
      - We keep your data while your account exists. An application is erased two years after its last change, and sign-in records with an IP address within two days.
      - When you delete your account, it closes at once and your applications and ads are hidden. After 28 days we erase your personal data, CVs, messages and files. Your forum text stays under “deleted user”, unless you choose to erase it too. Store subscription identifiers and moderation decisions are kept with no link to you.
      - Your phone keeps a copy of your data for offline use. Signing out erases it.
  - heading: Your rights
    paragraphs:
      - In Settings you can correct your profile, export your data, turn off e-mails and delete your account. You can also ask us for access, correction, erasure, restriction or portability, object to a use, or leave instructions for after your death, at $EMAIL. You may complain to the CNIL, at cnil.fr.
