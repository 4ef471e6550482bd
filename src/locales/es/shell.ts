import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  languageName: 'Español',
  wentOffline: 'No tiene conexión. No se puede reservar, cancelar ni cambiar tarjetas.',
  sampleNote: 'Este es un servicio de ejemplo. Sus calles, camionetas y teléfono son ficticios.',
  tabs: { label: 'Principal', home: 'Inicio', trips: 'Mis viajes', settings: 'Ajustes' },
  welcome: {
    headline: 'Transporte público que',
    headlineEnd: 'llega cuando lo pide',
    description:
      'Reserve una camioneta compartida entre paradas del área de servicio, ahora o con días de anticipación. Para todos, con viajes accesibles sin costo extra.',
    fare: '{{fare}} por persona',
    free: 'Los viajes son gratis',
    signIn: 'Iniciar sesión',
    failed: 'No se completó el inicio de sesión. Intente de nuevo.',
    display: 'Texto y colores',
  },
  help: {
    contact: 'Hable con una persona',
    contactBody: 'Llame al operador sobre un viaje, un cobro o su aprobación de paratránsito.',
    noPhone: 'Este servicio no ha publicado un teléfono. Comuníquese con su agencia de transporte.',
    relay: 'Para una llamada de retransmisión, marque 711. En una emergencia, llame al 911.',
    booking: {
      title: 'Reserve un viaje',
      body: 'En Inicio, elija “¿Adónde va?” y un lugar del área de servicio. Elija una oferta y confirme. Cada reserva es solo de ida.',
    },
    pickup: {
      title: 'Encuentre su camioneta',
      body: 'Esté en su parada cuando empiece el horario de recogida. Su viaje muestra la placa y el color de la camioneta, y le avisa cuando llega.',
    },
    access: {
      title: 'Viajes accesibles',
      body: 'Agregue sus necesidades a su perfil y cada viaje se planeará según ellas. No necesita aprobación de paratránsito para viajar en silla de ruedas.',
    },
    hours: 'Horario de servicio',
    allDay: 'Todo el día',
    closed: 'Cerrado',
    display: 'Idioma, texto y colores',
  },
  terms: {
    title: 'Términos de uso',
    intro: 'Al iniciar sesión, acepta estos términos.',
    service: {
      title: 'El servicio',
      body: 'Los viajes son compartidos y solo de ida, dentro del área y del horario de servicio. La recogida ocurre dentro de un intervalo y las horas de llegada son estimadas.',
    },
    fares: {
      title: 'Tarifas',
      body: 'Usted paga la tarifa que mostró su oferta. Se retiene en su tarjeta al reservar y se cobra cuando termina el viaje.',
    },
    cancelling: {
      title: 'Cancelaciones y viajes perdidos',
      body: 'Cancelar es gratis hasta {{notice}} minutos antes de su horario de recogida. {{late}} Si la camioneta llega y usted no ha abordado {{grace}} minutos después de que termine ese horario, paga la tarifa. Nunca paga por una camioneta que no llega.',
    },
    lateFree: 'Una cancelación posterior se registra, pero también es gratis.',
    latePaid: 'Una cancelación posterior puede costar la tarifa. Verá el costo antes de confirmar.',
    access: {
      title: 'Accesibilidad',
      body: 'Ninguna necesidad u opción de accesibilidad cuesta más. Se admiten animales de servicio. El asistente de un pasajero aprobado de paratránsito viaja gratis.',
    },
    data: {
      title: 'Su información',
      body: 'El operador guarda su nombre, teléfono, correo, necesidades, lugares y viajes para prestarle el servicio. Otros pasajeros nunca los ven. Los números de tarjeta solo van al procesador de pagos. Los informes de fallas no llevan datos personales.',
    },
    location: {
      title: 'Su ubicación',
      body: 'Compartir su ubicación es opcional. Solo se envía cuando la usa como inicio o fin de un viaje, o la guarda como un lugar.',
    },
    leaving: {
      title: 'Eliminar su cuenta',
      body: 'Puede eliminar su cuenta en Ajustes cuando no tenga un viaje activo. Los recibos se conservan sin nada que le identifique.',
    },
  },
  notFound: {
    title: 'Página no encontrada',
    message: 'El enlace puede ser antiguo o estar mal escrito.',
    action: 'Volver a la aplicación',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'La aplicación tuvo un problema. Sus viajes reservados están a salvo.',
    call: 'Si necesita ayuda, llame al {{phone}}.',
    restart: 'Volver al inicio',
  },
};
