/** Paths in the app that notifications and QR codes point to. */
export const links = {
  invite: (code: string): string => `/invite/${code}`,
  post: (postId: string): string => `/post/${postId}`,
  comment: (postId: string, commentId: string): string => `/post/${postId}?comment=${commentId}`,
  chat: (conversationId: string): string => `/chat/${conversationId}`,
  offer: (offerId: string): string => `/parking/offer/${offerId}`,
  /** It opens with this time filled in. */
  offerFor: (offerId: string, { from, to }: { from: string; to: string }, anotherCar = false): string =>
    `/parking/offer/${offerId}?from=${from.slice(0, 16)}&to=${to.slice(0, 16)}${anotherCar ? '&anotherCar=true' : ''}`,
  spot: (spotId: string): string => `/parking/spot/${spotId}`,
  parkingRequest: (requestId: string): string => `/parking/request/${requestId}`,
  loan: (loanId: string): string => `/parking/loan/${loanId}`,
  listing: (listingId: string): string => `/listing/${listingId}`,
  vote: (voteId: string): string => `/votes/${voteId}`,
  pastBookings: '/reservations/mine?when=past',
  feed: '/',
  newPost: '/post/new',
  messages: '/messages',
  notifications: '/notifications',
  mailSettings: '/account/notifications?channel=mail',
  admin: '/admin',
  joinRequests: '/admin/joins',
  reports: '/admin/reports',
  myParking: '/parking/mine',
};
