export const shell = {
  languageName: 'English',
  wentOffline: 'You have no connection. Booking, canceling and card changes are off.',
  sampleNote: 'This is a sample service. Its streets, vans and phone number are made up.',
  tabs: { label: 'Main', home: 'Home', trips: 'My trips', settings: 'Settings' },
  welcome: {
    headline: 'Public transit that',
    headlineEnd: 'comes when you ask',
    description:
      'Book a shared van between stops in the service area, now or days ahead. Open to everyone, with accessible rides at no extra cost.',
    fare: '{{fare}} per person',
    free: 'Rides are free',
    signIn: 'Sign in',
    failed: 'Sign-in did not finish. Try again.',
    display: 'Text and colors',
  },
  help: {
    contact: 'Talk to a person',
    contactBody: 'Call the operator about a ride, a charge or your paratransit approval.',
    noPhone: 'This service has not listed a phone number. Contact your transit agency.',
    relay: 'For a relay call, dial 711. In an emergency, call 911.',
    booking: {
      title: 'Book a ride',
      body: 'On Home, choose “Where to?” and pick a place in the service area. Choose an offer, then confirm. Each booking is one way.',
    },
    pickup: {
      title: 'Meet your van',
      body: 'Be at your stop when the pickup window starts. Your trip shows the van’s plate and color, and tells you when it is there.',
    },
    access: {
      title: 'Accessible rides',
      body: 'Add your needs to your profile, and every ride is planned around them. You do not need paratransit approval to ride with a wheelchair.',
    },
    hours: 'Service hours',
    allDay: 'All day',
    closed: 'Closed',
    display: 'Language, text and colors',
  },
  terms: {
    title: 'Terms of use',
    intro: 'By signing in, you agree to these terms.',
    service: {
      title: 'The service',
      body: 'Rides are shared, one-way trips inside the service area, during service hours. Pickup is within a window, and arrival times are estimates.',
    },
    fares: {
      title: 'Fares',
      body: 'You pay the fare that your offer showed. It is held on your card when you book, and charged when your ride ends.',
    },
    cancelling: {
      title: 'Canceling and missed rides',
      body: 'Canceling is free until {{notice}} minutes before your pickup window. {{late}} If the van comes and you have not boarded {{grace}} minutes after the window ends, you pay the fare. You never pay for a van that does not come.',
    },
    lateFree: 'A later cancellation is recorded, but is free too.',
    latePaid: 'A later cancellation may cost the fare. You see the cost before you confirm.',
    access: {
      title: 'Accessibility',
      body: 'No accessibility need or option costs extra. Service animals are welcome. An approved paratransit rider’s attendant rides free.',
    },
    data: {
      title: 'Your information',
      body: 'The operator keeps your name, phone, email, needs, saved places and trips to run your rides. Other riders never see them. Card numbers go only to the card processor. Crash reports hold no personal data.',
    },
    location: {
      title: 'Your location',
      body: 'Sharing your location is optional. It is sent only when you use it as a trip’s start or end, or save it as a place.',
    },
    leaving: {
      title: 'Deleting your account',
      body: 'You can delete your account in Settings when you have no active trip. Receipts are kept without anything that identifies you.',
    },
  },
  notFound: {
    title: 'Page not found',
    message: 'The link may be old or mistyped.',
    action: 'Back to the app',
  },
  crash: {
    title: 'Something went wrong',
    message: 'The app had a problem. Your booked trips are safe.',
    call: 'For help, call {{phone}}.',
    restart: 'Back to the start',
  },
};
